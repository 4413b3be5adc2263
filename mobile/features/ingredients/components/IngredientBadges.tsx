import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { Ingredient } from '@/lib/ingredients';

import { getFlags, MAX_COMEDOGENIC_RATING } from '../flags';

interface IngredientBadgesProps {
  /** Undefined for a label entry that is not in the library. */
  ingredient: Ingredient | undefined;
  isSensitivityMatch: boolean;
}

export function IngredientBadges({
  ingredient,
  isSensitivityMatch,
}: IngredientBadgesProps): ReactElement {
  const flags = ingredient ? getFlags(ingredient) : [];
  const rating = ingredient?.comedogenic ?? null;
  const ratingFlag = flags.find(({ id }) => id === 'comedogenic');
  const ratingText = `Comedogenic ${rating} of ${MAX_COMEDOGENIC_RATING}`;

  if (ingredient && !isSensitivityMatch && flags.length === 0) {
    return <Text variant="caption">No flag on file{rating !== null && ` · ${ratingText}`}</Text>;
  }

  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {isSensitivityMatch && <Badge label="Sensitivity match" tone="danger" icon="alert-circle" />}
      {!ingredient && <Badge label="Unknown" tone="warning" icon="help-circle-outline" />}
      {flags
        .filter((flag) => flag !== ratingFlag)
        .map(({ id, label, tone }) => (
          <Badge key={id} label={label} tone={tone} />
        ))}
      {rating !== null && <Badge label={ratingText} tone={ratingFlag?.tone ?? 'neutral'} />}
    </View>
  );
}
