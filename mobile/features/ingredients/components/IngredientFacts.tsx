import type { ReactElement } from 'react';

import { ListGroup, ListRow, Text } from '@/components/ui';
import { getFunctions, getGroups, type Ingredient } from '@/lib/ingredients';

import { getFlags } from '../flags';
import { ComedogenicScale } from './ComedogenicScale';

export function IngredientFacts({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const flags = getFlags(ingredient);
  const groups = getGroups(ingredient.groups);

  return (
    <>
      <ListGroup title="What it does">
        {getFunctions(ingredient.functions).map(({ id, label, description }) => (
          <ListRow key={id} title={label} subtitle={description} />
        ))}
      </ListGroup>
      <ListGroup title="Flags">
        {flags.map(({ id, label, description, icon, tone }) => (
          <ListRow key={id} title={label} subtitle={description} icon={icon} tone={tone} />
        ))}
        {flags.length === 0 && (
          <ListRow
            title="No flag on file"
            subtitle="Anyone can react to any ingredient, so patch test a new product."
          />
        )}
      </ListGroup>
      <ComedogenicScale rating={ingredient.comedogenic} />
      {groups.length > 0 && (
        <ListGroup title="Sensitivity groups">
          {groups.map(({ id, label, description }) => (
            <ListRow key={id} title={label} subtitle={description} />
          ))}
        </ListGroup>
      )}
      {ingredient.aliases.length > 0 && (
        <ListGroup title="Also listed as">
          <Text className="py-4">{ingredient.aliases.join(' · ')}</Text>
        </ListGroup>
      )}
    </>
  );
}
