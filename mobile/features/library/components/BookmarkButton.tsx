import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
import { getTimestamp } from '@/lib/dates';
import { useServices } from '@/services';
import { deleteRecord, putRecord, useRecord } from '@/store';

import { getItemKey, type LibraryItem } from '../libraryItems';
import { bookmarkCollection } from '../schema';

export function BookmarkButton(item: Pick<LibraryItem, 'kind' | 'id'>): ReactElement {
  const commit = useCommit();
  const { haptics } = useServices();
  const id = getItemKey(item);
  const isBookmarked = useRecord(bookmarkCollection, id) !== undefined;

  function toggleBookmark(): void {
    haptics.signalSelection();
    void commit(
      isBookmarked
        ? deleteRecord(bookmarkCollection, id)
        : putRecord(bookmarkCollection, { id, createdAt: getTimestamp() }),
    );
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Add bookmark'}
      onPress={toggleBookmark}
    />
  );
}
