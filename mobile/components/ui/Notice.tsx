import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = {
  primary: 'bulb-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof defaultIcons;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = defaultIcons[tone],
  action,
}: NoticeProps): ReactElement {
  const { background, color } = tones[tone];
  const textColor = tone === 'primary' || tone === 'neutral' ? 'text' : color;
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-field px-3.5 py-3 ${background}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="strong" color={textColor}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={textColor}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 justify-center self-start"
          >
            <Text variant="strong" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
