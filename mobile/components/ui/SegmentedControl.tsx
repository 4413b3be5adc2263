import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Selectable, type Option } from './Selectable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers; not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-primary-tint px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Selectable
            key={option.value}
            role="radio"
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow py-1"
          >
            <View
              className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-1.5 ${isSelected ? 'bg-surface-selected' : 'bg-transparent'}`}
            >
              {option.icon && <Icon name={option.icon} size={15} color={color} />}
              <Text
                variant={isSelected ? 'strong' : 'label'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}
