import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { background, color } = tones[tone];
  return (
    // The outer row keeps the pill at its content width in a column and in a row alike.
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-xl px-2.5 py-[3px] ${background}`}
      >
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text variant="badge" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
