import { type ReactElement, useMemo, useState } from 'react';

import { BottomSheet, Button, ListGroup, ListRow, SearchField, Text } from '@/components/ui';
import { describeIngredient } from '@/features/ingredients';
import { type Ingredient, searchIngredients } from '@/lib/ingredients';

const MAX_SUGGESTION_COUNT = 5;

interface CloseNamesProps {
  /** The Unknown entry as printed. */
  text: string;
  onSelect: (ingredient: Ingredient) => void;
}

function CloseNames({ text, onSelect }: CloseNamesProps): ReactElement {
  const [query, setQuery] = useState(text);
  const suggestions = useMemo(
    () => searchIngredients(query).ingredients.slice(0, MAX_SUGGESTION_COUNT),
    [query],
  );

  return (
    <>
      <Text color="textMuted">
        Pick one only if the label says so. Similar names can be different ingredients.
      </Text>
      <SearchField label="Search ingredients" value={query} onChangeText={setQuery} />
      <ListGroup>
        {suggestions.map((ingredient) => (
          <ListRow
            key={ingredient.inci}
            title={ingredient.inci}
            subtitle={describeIngredient(ingredient)}
            onPress={() => onSelect(ingredient)}
          />
        ))}
        {suggestions.length === 0 && (
          <ListRow
            title="No close name"
            subtitle="Try one word of it, or ask the brand what it is."
          />
        )}
      </ListGroup>
    </>
  );
}

interface CloseNamesSheetProps extends CloseNamesProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CloseNamesSheet({
  text,
  onSelect,
  ...sheetProps
}: CloseNamesSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title="Close names"
      footer={<Button label="Keep as Unknown" variant="outline" onPress={sheetProps.onClose} />}
    >
      <CloseNames key={text} text={text} onSelect={onSelect} />
    </BottomSheet>
  );
}
