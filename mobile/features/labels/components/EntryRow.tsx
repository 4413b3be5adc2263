import type { ReactElement } from 'react';

import { ListRow, Text } from '@/components/ui';
import { describeIngredient, IngredientBadges } from '@/features/ingredients';

import { type CheckedEntry, isMatch } from '../checkEntries';

interface EntryRowProps {
  checkedEntry: CheckedEntry;
  onPress: () => void;
}

export function EntryRow({ checkedEntry, onPress }: EntryRowProps): ReactElement {
  const { entry, index, ingredient, name } = checkedEntry;
  const details = [
    entry.isOptional && 'May contain',
    entry.isCorrected && `Corrected from “${entry.text}”`,
    ingredient ? describeIngredient(ingredient) : 'Tap to see close names',
  ];

  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <Text variant="caption" className="mt-0.5 min-w-4 self-start">
          {index + 1}
        </Text>
      }
      onPress={onPress}
    >
      <IngredientBadges ingredient={ingredient} isSensitivityMatch={isMatch(checkedEntry)} />
    </ListRow>
  );
}
