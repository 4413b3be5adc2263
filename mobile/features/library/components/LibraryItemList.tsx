import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ListGroupItem, ListRow, Text, tones } from '@/components/ui';

import { getItemKey, type LibraryItem } from '../libraryItems';
import { Excerpt } from './Excerpt';

const kindStyles = {
  lesson: { icon: 'book-outline', tone: 'primary' },
  article: { icon: 'newspaper-outline', tone: 'info' },
  pathology: { icon: 'library-outline', tone: 'tertiary' },
  resource: { icon: 'print-outline', tone: 'warning' },
} as const;

interface LibraryItemListProps {
  items: readonly LibraryItem[];
  /** Search terms, which choose each row's excerpt. */
  terms?: readonly string[];
  header?: ReactElement | null;
  emptyState: ReactElement;
}

export function LibraryItemList({
  items,
  terms = [],
  header,
  emptyState,
}: LibraryItemListProps): ReactElement {
  const navigation = useNavigation();

  function openItem({ kind, id }: LibraryItem): void {
    if (kind === 'lesson') navigation.navigate('Lesson', { lessonId: id });
    if (kind === 'article') navigation.navigate('Article', { articleId: id });
    if (kind === 'pathology') navigation.navigate('PathologyEntry', { entryId: id });
    if (kind === 'resource') navigation.navigate('Resource', { resourceId: id });
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      contentContainerClassName="grow px-gutter pb-6 pt-1"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={items.length}>
          <ListRow {...kindStyles[item.kind]} title={item.title} onPress={() => openItem(item)}>
            <Text
              variant="badge"
              color={tones[kindStyles[item.kind].tone].color}
              className="my-0.5"
            >
              {item.section}
            </Text>
            <Excerpt body={item.body} terms={terms} />
          </ListRow>
        </ListGroupItem>
      )}
    />
  );
}
