import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState, Screen, ScreenHeader, SearchField, Text } from '@/components/ui';
import { getNameIndex, searchIngredients } from '@/lib/ingredients';
import { formatCount } from '@/lib/text';

import { CategoryBrowser } from '../components/CategoryBrowser';
import { IngredientList } from '../components/IngredientList';

/** The index is built after the screen has slid in, and before the first keystroke needs it. */
const INDEX_BUILD_DELAY_MS = 450;

function SearchResults({ query }: { query: string }): ReactElement {
  const { ingredients, isApproximate } = useMemo(() => searchIngredients(query), [query]);

  if (ingredients.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow px-gutter">
        <EmptyState
          illustration="search"
          title="Not in our library"
          message="That says nothing about the ingredient itself. Try one word of the name on the label."
        />
      </ScrollView>
    );
  }
  return (
    <IngredientList
      key={query}
      ingredients={ingredients}
      header={
        <Text variant="secondary" aria-live="polite">
          {isApproximate
            ? 'No exact match. These are spelled alike.'
            : formatCount(ingredients.length, 'ingredient')}
        </Text>
      }
    />
  );
}

export function IngredientCheckerScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  useEffect(() => {
    const timer = setTimeout(getNameIndex, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen header={<ScreenHeader title="Ingredient Checker" />} isScrollable={false}>
      <View className="px-gutter pb-3 pt-1">
        <SearchField label="Search ingredients" value={query} onChangeText={setQuery} />
      </View>
      {deferredQuery === '' ? (
        <CategoryBrowser onSearch={setQuery} />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
