import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { useServices } from '@/services';

import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SelectableProps extends PressableProps {
  role: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  onPress: () => void;
}

/** The base of every choice control: reports its state and gives selection haptics. */
export function Selectable({
  isSelected,
  onPress,
  ...pressableProps
}: SelectableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Touchable
      aria-checked={isSelected}
      onPress={() => {
        haptics.signalSelection();
        onPress();
      }}
      {...pressableProps}
    />
  );
}
