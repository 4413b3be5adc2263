import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  DateField,
  DiscardGuard,
  IconButton,
  Screen,
  ScreenHeader,
  useToast,
} from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/lib/dates';
import { deleteRecord, putRecord, useRecord, useRecords } from '@/store';

import { LogFields } from '../components/LogFields';
import { getInitialValues } from '../rules/initialValues';
import { type LifestyleLog, lifestyleLogCollection, type LogValues } from '../schema';

export function LifestyleLogScreen(): ReactElement {
  const commit = useCommit();
  const showToast = useToast();
  const today = useToday();
  const logs = useRecords(lifestyleLogCollection);
  const [date, setDate] = useState(today);
  // Edits are kept for each day, so moving to another day loses none.
  const [drafts, setDrafts] = useState<Record<CalendarDate, LogValues>>({});
  const storedLog = useRecord(lifestyleLogCollection, date);
  const values = drafts[date] ?? getInitialValues(logs, date);
  const logsToSave = Object.entries({ ...drafts, [date]: values }).map(([logDate, logValues]) => ({
    ...logValues,
    id: logDate,
    date: logDate,
  }));

  const { save, isSaving, guardRef } = useSaveAndLeave(async () => {
    const isSaved = await commit(
      ...logsToSave.map((log) => putRecord(lifestyleLogCollection, log)),
    );
    if (isSaved) showToast({ message: 'Your log is saved.' });
    return isSaved;
  });

  async function deleteLog(log: LifestyleLog): Promise<void> {
    if (!(await commit(deleteRecord(lifestyleLogCollection, log.id)))) return;
    setDrafts(({ [log.date]: _deletedDraft, ...otherDrafts }) => otherDrafts);
    showToast({
      message: `Log of ${formatCalendarDate(log.date, 'MMM d')} deleted.`,
      action: { label: 'Undo', onPress: () => commit(putRecord(lifestyleLogCollection, log)) },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Lifestyle Log"
          trailing={
            storedLog && (
              <IconButton
                icon="trash-outline"
                label="Delete this log"
                onPress={() => deleteLog(storedLog)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={logsToSave.length > 1 ? `Save ${logsToSave.length} days` : 'Save log'}
          isLoading={isSaving}
          onPress={save}
        />
      }
    >
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateField
            label={`${date === today ? 'Today' : formatCalendarDate(date, 'EEEE')} · ${storedLog ? 'logged' : 'not logged'}`}
            value={date}
            maximumDate={today}
            onChange={setDate}
          />
        </View>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          className="mb-1"
          onPress={() => setDate(addCalendarDays(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          className="mb-1"
          isDisabled={date >= today}
          onPress={() => setDate(addCalendarDays(date, 1))}
        />
      </View>
      <LogFields
        key={date}
        values={values}
        onChange={(fields) => setDrafts({ ...drafts, [date]: { ...values, ...fields } })}
      />
      <DiscardGuard ref={guardRef} isDirty={Object.keys(drafts).length > 0} />
    </Screen>
  );
}
