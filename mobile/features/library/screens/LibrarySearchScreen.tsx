import { weakMapMemoize } from '@reduxjs/toolkit';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip, EmptyState, Screen, ScreenHeader, SearchField, Text } from '@/components/ui';
import { type Content, MissingContentScreen, useContent } from '@/features/content';
import { formatCount } from '@/lib/text';

import { LibraryItemList } from '../components/LibraryItemList';
import { listLibraryItems } from '../libraryItems';
import { buildSearchIndex, searchLibrary } from '../search/searchLibrary';

const SUGGESTED_QUERIES = ['Ceramides', 'Cortisol', 'Melasma', 'Sunscreen', 'Pregnancy'];

const getSearchIndex = weakMapMemoize((content: Content) =>
  buildSearchIndex(listLibraryItems(content)),
);

function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  return (
    <EmptyState
      isCompact
      illustration="search"
      title="Search the whole library"
      message="Every lesson, article and guide entry, even offline."
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {SUGGESTED_QUERIES.map((query) => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </View>
    </EmptyState>
  );
}

export function LibrarySearchScreen(): ReactElement {
  const content = useContent();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const result = useMemo(
    () => content && searchLibrary(getSearchIndex(content), deferredQuery),
    [content, deferredQuery],
  );
  if (!result) return <MissingContentScreen title="Search" />;

  const { items, terms, correctedQuery } = result;
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Search" />}>
      <View className="px-gutter pb-3 pt-1">
        <SearchField
          label="Search lessons and guides"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      </View>
      <LibraryItemList
        items={items}
        terms={terms}
        header={
          items.length > 0 ? (
            <Text variant="overline" aria-live="polite" className="pb-2">
              {formatCount(items.length, 'result')}
              {correctedQuery && ` for “${correctedQuery}”`}
            </Text>
          ) : null
        }
        emptyState={
          deferredQuery.trim().length < 2 ? (
            <SearchSuggestions onSelect={setQuery} />
          ) : (
            <EmptyState
              isCompact
              illustration="search"
              title="Nothing found"
              message="Check the spelling, or try fewer words."
            />
          )
        }
      />
    </Screen>
  );
}
