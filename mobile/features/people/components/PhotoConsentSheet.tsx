import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui';
import { useCommit } from '@/hooks/useCommit';
import { getToday } from '@/lib/dates';
import { patchRecord } from '@/store';

import { getFirstName, type Person } from '../person';
import { clientCollection } from '../schema';

interface PhotoConsentSheetProps {
  person: Person;
  isVisible: boolean;
  onClose: () => void;
  /** Runs once the consent is stored and the sheet has closed. */
  onRecorded?: () => void;
}

/** Records a client's photo consent with today's date. */
export function PhotoConsentSheet({
  person,
  onRecorded,
  ...sheetProps
}: PhotoConsentSheetProps): ReactElement {
  const commit = useCommit();

  async function recordConsent(): Promise<void> {
    const change = patchRecord(clientCollection, person.id, { photoConsentDate: getToday() });
    if (await commit(change)) onRecorded?.();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={`Has ${getFirstName(person.name)} agreed to photos?`}
      message="Ask before you keep or analyze a client’s photos. Consent is recorded with today’s date, and withdrawing it deletes their photos and analyses."
      icon="shield-checkmark-outline"
      tone="primary"
      confirmLabel="Record consent"
      cancelLabel="Not now"
      onConfirm={recordConsent}
    />
  );
}
