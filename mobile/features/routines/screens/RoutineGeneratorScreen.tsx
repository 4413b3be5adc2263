import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { type ReactElement, useRef, useState } from 'react';

import {
  Button,
  DiscardGuard,
  type DiscardGuardHandle,
  Disclaimer,
  Field,
  ListGroup,
  MultipleChoiceChips,
  Notice,
  Screen,
  ScreenHeader,
  SingleChoiceChips,
  SwitchRow,
  Text,
} from '@/components/ui';
import { concernLabels, skinTypeLabels } from '@/constants/skin';
import { useLatestAnalysis } from '@/features/analyzer';
import {
  ContraindicationsField,
  formatPossessive,
  MissingPersonScreen,
  patchSkinProfile,
  type Person,
  pickSkinProfile,
  SensitivitiesField,
  usePerson,
} from '@/features/people';
import { PremiumGate, usePremiumAction } from '@/features/premium';
import type { SkinProfile } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';
import { formatTimestamp, getToday } from '@/lib/dates';
import { buildOptions } from '@/lib/options';
import { useServices } from '@/services';

import { useEdits } from '../hooks/useEdits';
import { type DraftRequest, requestDraft } from '../requestDraft';
import { answeredProfileSchema } from '../rules/answers';
import type { RoutineParams } from './RoutineScreen';

function GeneratorForm({ person, routineId }: { person: Person; routineId: string }): ReactElement {
  const navigation = useNavigation();
  const { api } = useServices();
  const commit = useCommit();
  const isOnline = useIsOnline();
  const analysis = useLatestAnalysis(person.id);
  const guardRef = useRef<DiscardGuardHandle>(null);
  const { edits, setEdits, initialFields } = useEdits<SkinProfile>(person);
  const [isAnalysisUsed, setIsAnalysisUsed] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const savedProfile = pickSkinProfile(person);
  const profile = { ...savedProfile, ...edits };
  const isDirty = !isEqual(savedProfile, profile);
  const answers = answeredProfileSchema.safeParse(profile);

  const request = useMutation({
    mutationFn: (body: DraftRequest) => requestDraft(api, body, getToday()),
  });
  const generation = usePremiumAction(async () => {
    if (!answers.success) return;
    if (isDirty && !(await commit(patchSkinProfile(person.id, edits, initialFields)))) return;
    setEdits({});
    const scores = analysis && {
      congestion: analysis.congestion,
      photodamage: analysis.photodamage,
      aging: analysis.aging,
    };
    const draft = await request.mutateAsync({
      ...answers.data,
      analysis: isAnalysisUsed ? scores : undefined,
    });
    if (!navigation.isFocused()) return;
    const params: RoutineParams = { routineId, personId: person.id, draft };
    guardRef.current?.allowLeaving();
    navigation.dispatch(StackActions.popTo('Routine', params));
  });

  function submitAnswers(): void {
    setIsSubmitted(true);
    if (answers.success) void generation.run();
  }

  return (
    <Screen
      header={<ScreenHeader title="Clinical routine" />}
      footer={
        <>
          {isSubmitted && answers.error && (
            <Notice
              tone="danger"
              message={answers.error.issues.map(({ message }) => message).join(' ')}
            />
          )}
          <Button
            label={isOnline ? 'Confirm and generate' : OFFLINE_MESSAGE}
            icon={isOnline ? 'sparkles-outline' : 'cloud-offline-outline'}
            isDisabled={!isOnline}
            isLoading={generation.isPending}
            onPress={submitAnswers}
          />
        </>
      }
    >
      <Text color="textMuted">
        Are {formatPossessive(person)} answers right today? The draft leaves out whatever they rule
        out.
      </Text>
      <SensitivitiesField
        value={profile.sensitivities}
        onChange={(sensitivities) => setEdits({ ...edits, sensitivities })}
      />
      <ContraindicationsField
        value={profile.contraindications}
        onChange={(contraindications) => setEdits({ ...edits, contraindications })}
      />
      <Field label="Skin type">
        <SingleChoiceChips
          label="Skin type"
          options={buildOptions(skinTypeLabels)}
          value={profile.skinType}
          onChange={(skinType) => setEdits({ ...edits, skinType })}
        />
      </Field>
      <Field label="Concerns">
        <MultipleChoiceChips
          label="Concerns"
          options={buildOptions(concernLabels)}
          values={profile.concerns}
          onChange={(concerns) => setEdits({ ...edits, concerns })}
        />
      </Field>
      {analysis && (
        <ListGroup>
          <SwitchRow
            title="Use the latest analysis"
            subtitle={`Scores from ${formatTimestamp(analysis.takenAt)}`}
            icon="scan-outline"
            isChecked={isAnalysisUsed}
            onChange={setIsAnalysisUsed}
          />
        </ListGroup>
      )}
      <Disclaimer variant="nonMedical" />
      <DiscardGuard ref={guardRef} isDirty={isDirty} />
    </Screen>
  );
}

export function RoutineGeneratorScreen({
  route,
}: StaticScreenProps<{ personId: string; routineId: string }>): ReactElement {
  const person = usePerson(route.params.personId);
  if (!person) return <MissingPersonScreen />;
  return (
    <PremiumGate>
      <GeneratorForm person={person} routineId={route.params.routineId} />
    </PremiumGate>
  );
}
