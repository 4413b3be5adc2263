import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { MissingContentScreen, useContent } from '@/features/content';
import { useRecords } from '@/store';

import { LibraryItemList } from '../components/LibraryItemList';
import { getItemKey, listLibraryItems } from '../libraryItems';
import { bookmarkCollection } from '../schema';

export function BookmarksScreen(): ReactElement {
  const navigation = useNavigation();
  const content = useContent();
  const bookmarks = useRecords(bookmarkCollection);
  if (!content) return <MissingContentScreen title="Bookmarks" />;

  const itemsByKey = new Map(listLibraryItems(content).map((item) => [getItemKey(item), item]));
  const items = [...bookmarks]
    .sort((left, right) => right.createdAt.localeCompare(left.createdAt))
    .flatMap(({ id }) => itemsByKey.get(id) ?? []);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Bookmarks" />}>
      <LibraryItemList
        items={items}
        emptyState={
          <EmptyState
            illustration="bookmarks"
            title="No bookmarks yet"
            message="Tap the bookmark on any lesson, article or guide entry to keep it here."
            action={{
              label: 'Search the library',
              icon: 'search-outline',
              onPress: () => navigation.navigate('LibrarySearch'),
            }}
          />
        }
      />
    </Screen>
  );
}
