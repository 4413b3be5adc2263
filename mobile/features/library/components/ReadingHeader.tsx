import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

interface ReadingHeaderProps {
  overline: string;
  title: string;
  summary?: string;
}

export function ReadingHeader({ overline, title, summary }: ReadingHeaderProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="overline">{overline}</Text>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {summary ? <Text color="textMuted">{summary}</Text> : null}
    </View>
  );
}
