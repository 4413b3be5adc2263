import type { StaticScreenProps } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import {
  Button,
  DiscardGuard,
  disclaimerTexts,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
  useToast,
} from '@/components/ui';
import { MissingRecordScreen, type Person, usePerson } from '@/features/people';
import { useProfile } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { useSharePdf } from '@/hooks/useSharePdf';
import { putRecord, type RecordChange, useRecord } from '@/store';

import { DayChecklist } from '../components/Checklist';
import { DraftChoiceSheet } from '../components/DraftChoiceSheet';
import { DraftNotes } from '../components/DraftNotes';
import { GenerateCard } from '../components/GenerateCard';
import { ReminderButton } from '../components/ReminderFields';
import { RoutineNotices, RoutineSettings } from '../components/RoutineSettings';
import { StepEditor } from '../components/StepEditor';
import { StepOptions } from '../components/StepOptions';
import { WarningList, WarningSummary } from '../components/WarningList';
import { buildHomeCareDocument } from '../homeCareDocument';
import { useEdits } from '../hooks/useEdits';
import { useRoutineHistory } from '../hooks/useRoutines';
import { useWarnings } from '../hooks/useWarnings';
import { createRoutine, deleteRoutine, getDefaultName, updateRoutine } from '../records';
import type { StepsUpdate } from '../rules/steps';
import { type Routine, routineCollection, type RoutineDraft, type TimeOfDay } from '../schema';

export type RoutineParams = {
  routineId: string;
  /** Whom the routine is for, when it has not been saved yet. */
  personId?: string;
  /** The generator's result. */
  draft?: RoutineDraft;
  /** Set by a reminder, to show today's checklist. */
  dueTime?: TimeOfDay;
};

interface RoutineEditorProps extends RoutineParams {
  saved: Routine | undefined;
  person: Person;
}

function RoutineEditor({
  routineId,
  draft,
  dueTime,
  saved,
  person,
}: RoutineEditorProps): ReactElement {
  const showToast = useToast();
  const commit = useCommit();
  const history = useRoutineHistory();
  const { today } = history;
  const authorName = useProfile().name;
  const original = saved ?? createRoutine(routineId, person, today);
  const { edits, setEdits, initialFields } = useEdits(original, draft);
  // The list's key, so that a new draft is shown from its top.
  const [appliedDraftCount, setAppliedDraftCount] = useState(0);

  const formValues = { ...original, ...edits };
  const routine = { ...formValues, name: formValues.name.trim() || getDefaultName(person) };
  const warnings = useWarnings(routine, person);
  const printing = useSharePdf(() =>
    buildHomeCareDocument({ routine, person, authorName, warnings, today }),
  );
  const { save, isSaving, guardRef } = useSaveAndLeave(
    async ({ changes, message }: { changes: RecordChange[]; message: string }) => {
      const isSaved = await commit(...changes);
      if (isSaved) showToast({ message });
      return isSaved;
    },
  );

  function editFields(fields: Partial<Routine>): void {
    setEdits((current) => ({ ...current, ...fields }));
  }

  function editSteps(update: StepsUpdate): void {
    setEdits((current) => ({ ...current, steps: update(current.steps ?? original.steps) }));
  }

  function applyDraft(newDraft: RoutineDraft): void {
    editFields(newDraft);
    setAppliedDraftCount((count) => count + 1);
  }

  function saveRoutine(): void {
    const changes = saved
      ? updateRoutine(saved, routine, history, initialFields)
      : [putRecord(routineCollection, routine)];
    if (routine.steps.length > 0) void save({ changes, message: 'Routine saved' });
    else showToast({ message: 'Add at least one step.', tone: 'info' });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={routine.name}
          trailing={
            <ReminderButton
              value={routine.reminderTimes}
              onChange={(reminderTimes) => editFields({ reminderTimes })}
            />
          }
        />
      }
      footer={
        <>
          <WarningSummary warnings={warnings} />
          <Button label="Save routine" isLoading={isSaving} onPress={saveRoutine} />
        </>
      }
    >
      <StepEditor
        key={appliedDraftCount}
        steps={routine.steps}
        onChange={editSteps}
        initialTime={dueTime}
        header={
          <>
            {/* Not a sheet: iOS cannot present one while another is still open. */}
            {person.isMe && dueTime && (
              <>
                <SectionHeader title="Due today" />
                <DayChecklist date={today} />
                <SectionHeader title="All steps" />
              </>
            )}
            {routine.generated && (
              <Notice
                icon="sparkles-outline"
                title="Generated draft: review its steps and notes"
                message={disclaimerTexts.nonMedical}
              />
            )}
          </>
        }
      >
        <WarningList
          warnings={warnings}
          person={person}
          steps={routine.steps}
          onChange={editSteps}
        />
        <RoutineNotices routine={routine} />
        <DraftNotes notes={routine.notes} />
        <StepOptions
          title="Botanical options"
          options={routine.botanicalOptions}
          steps={routine.steps}
          onChange={editSteps}
        />
        <GenerateCard personId={person.id} routineId={routineId} />
        <RoutineSettings
          routine={formValues}
          defaultName={getDefaultName(person)}
          onChange={editFields}
          onPrint={printing.run}
          onDelete={
            saved &&
            (() => save({ changes: deleteRoutine(saved, history), message: 'Routine deleted' }))
          }
        />
      </StepEditor>
      <DraftChoiceSheet draft={draft} routine={routine} onReplace={applyDraft} />
      <DiscardGuard ref={guardRef} isDirty={!isEqual(original, routine)} />
    </Screen>
  );
}

export function RoutineScreen({
  route: { params },
}: StaticScreenProps<RoutineParams>): ReactElement {
  const saved = useRecord(routineCollection, params.routineId);
  const person = usePerson(saved?.ownerId ?? params.personId);
  if (person) return <RoutineEditor {...params} saved={saved} person={person} />;
  return (
    <MissingRecordScreen
      title="This routine was deleted"
      message="Its steps and reminders went with it."
    />
  );
}
