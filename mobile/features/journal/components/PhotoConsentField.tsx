import type { ReactElement } from 'react';

import { CheckboxRow, DateField, Field, ListGroup } from '@/components/ui';
import { useToday } from '@/hooks/clock';
import type { CalendarDate } from '@/lib/dates';

interface PhotoConsentFieldProps {
  value: CalendarDate | null;
  /** The stored date, which checking the box again restores. */
  savedValue: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
}

export function PhotoConsentField({
  value,
  savedValue,
  onChange,
}: PhotoConsentFieldProps): ReactElement {
  const today = useToday();
  return (
    <>
      <Field
        label="Photo consent"
        hint={
          savedValue
            ? 'Withdrawing consent deletes their photos and analyses.'
            : 'Needed before the first photo. You can record it later.'
        }
      >
        <ListGroup>
          <CheckboxRow
            title="Agreed to photos"
            subtitle="I may keep and analyze photos of this client’s skin"
            isChecked={value !== null}
            onChange={(isChecked) => onChange(isChecked ? (savedValue ?? today) : null)}
          />
        </ListGroup>
      </Field>
      {value !== null && (
        <DateField label="Consent date" value={value} maximumDate={today} onChange={onChange} />
      )}
    </>
  );
}
