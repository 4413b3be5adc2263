import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ListGroupItem, ListRow } from '@/components/ui';
import { useProfile } from '@/features/profile';
import { type Ingredient, matchIngredient } from '@/lib/ingredients';

import { describeIngredient } from '../describeIngredient';
import { IngredientBadges } from './IngredientBadges';

interface IngredientListProps {
  ingredients: readonly Ingredient[];
  header: ReactElement;
}

export function IngredientList({ ingredients, header }: IngredientListProps): ReactElement {
  const navigation = useNavigation();
  const { sensitivities } = useProfile();

  return (
    <FlatList
      data={ingredients}
      windowSize={5}
      keyExtractor={({ inci }) => inci}
      contentContainerClassName="px-gutter pb-6"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View className="gap-1 pb-3">{header}</View>}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={ingredients.length}>
          <ListRow
            title={item.inci}
            subtitle={describeIngredient(item)}
            onPress={() => navigation.navigate('Ingredient', { inci: item.inci })}
          >
            <IngredientBadges
              ingredient={item}
              isSensitivityMatch={matchIngredient(item, sensitivities ?? []).length > 0}
            />
          </ListRow>
        </ListGroupItem>
      )}
    />
  );
}
