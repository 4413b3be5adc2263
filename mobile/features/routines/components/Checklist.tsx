import type { ReactElement } from 'react';

import { BottomSheet, Button, CheckboxRow, ListGroup, Text } from '@/components/ui';
import { SAVE_FAILED_MESSAGE } from '@/hooks/useCommit';
import { type CalendarDate, formatCalendarDate } from '@/lib/dates';

import { type ChecklistItem, useChecklist } from '../hooks/useChecklist';
import { filterByTime, timeDetails, TIMES_OF_DAY } from '../rules/steps';

export function Checklist({
  items,
  title,
}: {
  items: readonly ChecklistItem[];
  title?: string;
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.map(({ id, product, action, isDone, hasSaveFailed, setDone }) => (
        <CheckboxRow
          key={id}
          title={product}
          titleColor={hasSaveFailed ? 'danger' : undefined}
          subtitle={hasSaveFailed ? SAVE_FAILED_MESSAGE : action}
          isChecked={isDone}
          onChange={setDone}
        />
      ))}
    </ListGroup>
  );
}

export function DayChecklist({ date }: { date: CalendarDate }): ReactElement {
  const items = useChecklist(date);
  return (
    <>
      {items.length === 0 && <Text color="textMuted">Nothing is due on this day.</Text>}
      {TIMES_OF_DAY.map((time) => (
        <Checklist key={time} title={timeDetails[time].label} items={filterByTime(items, time)} />
      ))}
    </>
  );
}

interface ChecklistSheetProps {
  date: CalendarDate;
  isVisible: boolean;
  onClose: () => void;
}

export function ChecklistSheet({ date, ...sheetProps }: ChecklistSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title={formatCalendarDate(date, 'EEEE, MMMM d')}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <DayChecklist date={date} />
    </BottomSheet>
  );
}
