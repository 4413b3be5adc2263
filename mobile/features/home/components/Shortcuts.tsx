import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Action, Card, IconContainer, Text, type Tone } from '@/components/ui';

type Shortcut = Required<Action> & { tone: Tone };

export function Shortcuts({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Card
          key={label}
          padding="compact"
          className="grow basis-32 flex-row items-center gap-2.5"
          onPress={onPress}
        >
          <IconContainer icon={icon} tone={tone} />
          <Text variant="rowTitle" className="flex-1">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
