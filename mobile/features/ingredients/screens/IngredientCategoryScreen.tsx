import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Screen, ScreenHeader, Text } from '@/components/ui';
import { getIngredients } from '@/lib/ingredients';
import { formatCount } from '@/lib/text';

import { categoriesByKind, type CategoryKind } from '../categories';
import { IngredientList } from '../components/IngredientList';

export function IngredientCategoryScreen({
  route,
}: StaticScreenProps<{ kind: CategoryKind; categoryId: string }>): ReactElement {
  const { kind, categoryId } = route.params;
  const category = categoriesByKind[kind].find(({ id }) => id === categoryId);
  const ingredients = useMemo(
    () => getIngredients().filter((ingredient) => category?.includes(ingredient)),
    [category],
  );

  return (
    <Screen header={<ScreenHeader title={category?.label} />} isScrollable={false}>
      <IngredientList
        ingredients={ingredients}
        header={
          <>
            <Text>{category?.description}</Text>
            <Text variant="secondary">
              {formatCount(ingredients.length, 'ingredient')}, most common first
            </Text>
          </>
        }
      />
    </Screen>
  );
}
