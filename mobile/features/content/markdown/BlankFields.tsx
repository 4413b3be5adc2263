import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { BLANK_PATTERN } from './parseMarkdown';

/** Draws "Client: ________ Date: ________" as labeled lines, as the printed page does. */
export function BlankFields({ text }: { text: string }): ReactElement {
  const labels = text.split(BLANK_PATTERN).map((label) => label.trim());
  const trailingText = labels.at(-1);
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {labels.slice(0, -1).map((label, index) => (
        <View key={index} className="max-w-full grow flex-row items-end gap-2">
          <Text variant="reading" className="shrink">
            {label}
          </Text>
          <View className="mb-1.5 h-px w-16 grow bg-text-subtle" />
        </View>
      ))}
      {trailingText ? <Text variant="reading">{trailingText}</Text> : null}
    </View>
  );
}
