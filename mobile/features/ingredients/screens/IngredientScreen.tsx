import { useAsyncAction } from '@/hooks/useAsyncAction';
import { contraindicationLabels } from '@/constants/skin';
import { isContraindicated, routineRules } from '@/lib/routineRules';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Disclaimer,
  ErrorState,
  Notice,
  Screen,
  ScreenHeader,
  Text,
  useToast,
} from '@/components/ui';
import {
  formatPossessive,
  MissingPersonScreen,
  patchSkinProfile,
  type Person,
  PersonPicker,
  usePerson,
} from '@/features/people';
import { ME_ID } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import {
  addSensitivities,
  describeCoverage,
  getIngredientByInci,
  matchIngredient,
  resolveSensitivity,
} from '@/lib/ingredients';

import { IngredientFacts } from '../components/IngredientFacts';
import { getDistinctCommonName } from '../describeIngredient';

interface SensitivityButtonProps {
  inci: string;
  person: Person;
  isCovered: boolean;
}

function SensitivityButton({ inci, person, isCovered }: SensitivityButtonProps): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const showToast = useToast();

  const { run: addSensitivity } = useAsyncAction(async () => {
    const sensitivities = addSensitivities(person.sensitivities ?? [], [inci]);
    if (await commit(patchSkinProfile(person.id, { sensitivities }))) {
      showToast({ message: `Added to ${formatPossessive(person)} sensitivities.` });
    }
  });

  return isCovered ? (
    <Button
      label="Edit sensitivities"
      variant="outline"
      onPress={() => navigation.navigate('SkinProfile', { personId: person.id })}
    />
  ) : (
    <Button label="Add to sensitivities" icon="add" onPress={addSensitivity} />
  );
}

export function IngredientScreen({
  route,
}: StaticScreenProps<{ inci: string; personId?: string }>): ReactElement {
  const [personId, setPersonId] = useState(route.params.personId ?? ME_ID);
  const person = usePerson(personId);
  const ingredient = getIngredientByInci(route.params.inci);
  const header = <ScreenHeader title="Ingredient" />;

  if (!person) return <MissingPersonScreen />;
  if (!ingredient) {
    return (
      <Screen header={header}>
        <ErrorState title="Not in our library" message="Search for it in the Ingredient Checker." />
      </Screen>
    );
  }

  const commonName = getDistinctCommonName(ingredient);
  const matches = matchIngredient(ingredient, person.sensitivities ?? []);
  return (
    <Screen
      header={header}
      footer={
        <SensitivityButton inci={ingredient.inci} person={person} isCovered={matches.length > 0} />
      }
    >
      <View>
        <Text variant="heading" role="heading">
          {ingredient.inci}
        </Text>
        {commonName ? <Text color="textMuted">{commonName}</Text> : null}
      </View>
      {ingredient.description ? <Text variant="reading">{ingredient.description}</Text> : null}
      <PersonPicker label="Who is it for?" personId={personId} onChange={setPersonId} />
      {matches.map((sensitivity) => (
        <Notice
          key={sensitivity}
          tone="danger"
          title={`Matches ${formatPossessive(person)} sensitivity “${sensitivity}”`}
          message={`${describeCoverage(resolveSensitivity(sensitivity))}.`}
        />
      ))}
      {person.contraindications
        ?.filter((key) => isContraindicated(ingredient.inci, key))
        .map((key) => (
          <Notice
            key={key}
            tone="warning"
            title={contraindicationLabels[key]}
            message={routineRules.contraindications[key].reason}
          />
        ))}
      <IngredientFacts ingredient={ingredient} />
      <Disclaimer variant="nonMedical" />
    </Screen>
  );
}
