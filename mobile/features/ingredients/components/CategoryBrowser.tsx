import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Chip,
  Disclaimer,
  ListGroup,
  ListRow,
  SectionHeader,
  SingleChoiceChips,
} from '@/components/ui';
import { buildOptions } from '@/lib/options';

import { categoriesByKind, type CategoryKind, categoryKindLabels } from '../categories';

const EXAMPLE_QUERIES = ['Niacinamide', 'Retinol', 'Vitamin C', 'Shea butter'];

export function CategoryBrowser({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const navigation = useNavigation();
  const [kind, setKind] = useState<CategoryKind>('flag');

  return (
    <ScrollView
      contentContainerClassName="gap-4 px-gutter pb-6"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View className="flex-row flex-wrap gap-x-2">
        {EXAMPLE_QUERIES.map((query) => (
          <Chip
            key={query}
            label={query}
            icon="search-outline"
            accessibilityLabel={`Search for ${query}`}
            onPress={() => onSearch(query)}
          />
        ))}
      </View>
      <SectionHeader title="Browse" />
      <SingleChoiceChips
        label="Browse"
        options={buildOptions(categoryKindLabels)}
        value={kind}
        onChange={setKind}
        isScrollable
      />
      <ListGroup>
        {categoriesByKind[kind].map(({ id, label, description, icon, tone }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate('IngredientCategory', { kind, categoryId: id })}
          />
        ))}
      </ListGroup>
      <Disclaimer variant="standing" />
    </ScrollView>
  );
}
