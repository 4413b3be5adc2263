import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import type { Catalog } from '@/features/content';
import { formatCount } from '@/lib/text';

export function GuideTiles({ catalog }: { catalog: Catalog }): ReactElement {
  const navigation = useNavigation();
  const topicCount = catalog.articles.filter(({ collection }) => collection === 'hormones').length;
  const tiles = [
    {
      route: 'HormoneMap',
      title: 'Skin and hormones',
      detail: formatCount(topicCount, 'topic'),
      icon: 'pulse-outline',
      tone: 'info',
    },
    {
      route: 'PathologyGuide',
      title: 'Pathology guide',
      detail: formatCount(catalog.pathologyEntryCount, 'entry', 'entries'),
      icon: 'library-outline',
      tone: 'tertiary',
    },
  ] as const;

  return (
    <View className="flex-row gap-3">
      {tiles.map(({ route, title, detail, icon, tone }) => (
        <Card key={route} tone={tone} className="flex-1" onPress={() => navigation.navigate(route)}>
          <Icon name={icon} size={26} color={tone} />
          <Text variant="rowTitle" className="mt-1">
            {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
        </Card>
      ))}
    </View>
  );
}
