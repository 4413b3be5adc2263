import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  DiscardGuard,
  DoubleTapGuard,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  useToast,
} from '@/components/ui';
import {
  ContraindicationsField,
  MissingPersonScreen,
  patchSkinProfile,
  type Person,
  SensitivitiesField,
  usePerson,
} from '@/features/people';
import type { SkinProfile } from '@/features/profile';
import { useToday } from '@/hooks/clock';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { createId } from '@/lib/ids';
import { putRecord } from '@/store';

import { ConcernChecklist, FrequencyList, SkinTypeOptions } from '../components/BuilderFields';
import { ReminderFields } from '../components/ReminderFields';
import { RoutineNotices } from '../components/RoutineSettings';
import { StepEditor } from '../components/StepEditor';
import { StepOptions } from '../components/StepOptions';
import { WarningList, WarningSummary } from '../components/WarningList';
import { useEdits } from '../hooks/useEdits';
import { useWarnings } from '../hooks/useWarnings';
import { createRoutine } from '../records';
import { findPageError, listPages, type Page, pageTexts } from '../rules/builderPages';
import type { StepsUpdate } from '../rules/steps';
import { suggestBasicSteps, suggestMildTreatments } from '../rules/suggestions';
import { type Routine, routineCollection } from '../schema';

function RoutineBuilder({ person }: { person: Person }): ReactElement {
  const commit = useCommit();
  const showToast = useToast();
  const today = useToday();
  const [routineId] = useState(createId);
  const [pages] = useState(() => listPages(person));
  const [pageIndex, setPageIndex] = useState(0);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { edits: answers, setEdits: setAnswers, initialFields } = useEdits<SkinProfile>(person);
  const [edits, setEdits] = useState<Partial<Routine>>({});

  const profile = useMemo(() => ({ ...person, ...answers }), [answers, person]);
  const suggestedSteps = useMemo(() => suggestBasicSteps(profile), [profile]);
  const treatmentOptions = useMemo(() => suggestMildTreatments(profile), [profile]);
  const routine = { ...createRoutine(routineId, person, today), steps: suggestedSteps, ...edits };
  const { steps } = routine;
  const warnings = useWarnings(routine, profile);
  const { save, isSaving, guardRef } = useSaveAndLeave(async () => {
    const isSaved = await commit(
      patchSkinProfile(person.id, answers, initialFields),
      putRecord(routineCollection, routine),
    );
    if (isSaved) showToast({ message: 'Routine saved' });
    return isSaved;
  });

  const page = pages[pageIndex] ?? 'concerns';
  const isLastPage = pageIndex === pages.length - 1;
  const error = findPageError(page, profile, steps);

  function openPage(index: number): void {
    setPageIndex(index);
    setIsErrorVisible(false);
  }

  function submitPage(): void {
    if (error) setIsErrorVisible(true);
    else if (isLastPage) void save();
    else openPage(pageIndex + 1);
  }

  function editAnswers(fields: Partial<SkinProfile>): void {
    setAnswers((current) => ({ ...current, ...fields }));
  }

  function editSteps(update: StepsUpdate): void {
    setEdits((current) => ({ ...current, steps: update(current.steps ?? suggestedSteps) }));
  }

  const introduction = (
    <View className="gap-1">
      <ProgressBar
        label={`Step ${pageIndex + 1} of ${pages.length}`}
        progress={(pageIndex + 1) / pages.length}
        isAnimated={false}
      />
      <Text variant="heading" role="heading" className="mt-3">
        {pageTexts[page].title}
      </Text>
      <Text color="textMuted">{pageTexts[page].message}</Text>
    </View>
  );
  const warningList = (
    <WarningList warnings={warnings} person={profile} steps={steps} onChange={editSteps} />
  );
  const pageFields: Record<Exclude<Page, 'products'>, ReactNode> = {
    concerns: (
      <ConcernChecklist
        values={profile.concerns}
        onChange={(value) => editAnswers({ concerns: value })}
      />
    ),
    skinType: (
      <SkinTypeOptions
        value={profile.skinType}
        onChange={(value) => editAnswers({ skinType: value })}
      />
    ),
    safety: (
      <>
        <ContraindicationsField
          value={profile.contraindications}
          onChange={(contraindications) => editAnswers({ contraindications })}
        />
        <SensitivitiesField
          value={profile.sensitivities}
          onChange={(sensitivities) => editAnswers({ sensitivities })}
        />
      </>
    ),
    frequency: (
      <>
        <FrequencyList steps={steps} onChange={editSteps} />
        {warningList}
        <RoutineNotices routine={routine} />
        <SectionHeader title="Reminders" />
        <ReminderFields
          value={routine.reminderTimes}
          onChange={(reminderTimes) => setEdits({ ...edits, reminderTimes })}
        />
      </>
    ),
  };

  return (
    <>
      <Screen
        key={page}
        isScrollable={page !== 'products'}
        header={
          <ScreenHeader
            title={routine.name}
            onBack={pageIndex > 0 ? () => openPage(pageIndex - 1) : undefined}
          />
        }
        footer={
          <>
            {isLastPage && <WarningSummary warnings={warnings} />}
            {isErrorVisible && error ? <Notice tone="danger" message={error} /> : null}
            <DoubleTapGuard>
              <Button
                label={isLastPage ? 'Save routine' : 'Continue'}
                isLoading={isSaving}
                onPress={submitPage}
              />
            </DoubleTapGuard>
          </>
        }
      >
        {page === 'products' ? (
          <StepEditor steps={steps} onChange={editSteps} header={introduction}>
            {warningList}
            <StepOptions
              title="Mild ideas for these concerns"
              options={treatmentOptions}
              steps={steps}
              onChange={editSteps}
            />
          </StepEditor>
        ) : (
          <>
            {introduction}
            {pageFields[page]}
          </>
        )}
      </Screen>
      <DiscardGuard ref={guardRef} isDirty={Object.keys({ ...answers, ...edits }).length > 0} />
    </>
  );
}

export function RoutineBuilderScreen({
  route,
}: StaticScreenProps<{ personId: string }>): ReactElement {
  const person = usePerson(route.params.personId);
  return person ? <RoutineBuilder person={person} /> : <MissingPersonScreen />;
}
