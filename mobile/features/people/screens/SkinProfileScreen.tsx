import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, DiscardGuard, Screen, ScreenHeader, Text } from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { pickChangedFields } from '@/lib/changedFields';

import { MissingPersonScreen } from '../components/MissingPersonScreen';
import { SkinProfileFields } from '../components/SkinProfileFields';
import { usePerson } from '../hooks';
import { formatPossessive, patchSkinProfile, type Person, pickSkinProfile } from '../person';

function SkinProfileForm({ person }: { person: Person }): ReactElement {
  const commit = useCommit();
  const [initialValues] = useState(() => pickSkinProfile(person));
  const [values, setValues] = useState(initialValues);
  const changedFields = pickChangedFields(initialValues, values);
  const { save, isSaving, guardRef } = useSaveAndLeave(() =>
    commit(patchSkinProfile(person.id, changedFields, initialValues)),
  );

  return (
    <Screen
      header={<ScreenHeader title={person.isMe ? 'My skin' : `${formatPossessive(person)} skin`} />}
      footer={<Button label="Save changes" isLoading={isSaving} onPress={save} />}
    >
      <Text color="textMuted">Label scans and routines are checked against these answers.</Text>
      <SkinProfileFields value={values} onChange={setValues} />
      <DiscardGuard ref={guardRef} isDirty={Object.keys(changedFields).length > 0} />
    </Screen>
  );
}

export function SkinProfileScreen({
  route,
}: StaticScreenProps<{ personId: string }>): ReactElement {
  const person = usePerson(route.params.personId);
  return person ? <SkinProfileForm person={person} /> : <MissingPersonScreen />;
}
