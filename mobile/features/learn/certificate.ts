import { stateNames } from '@/constants/states';
import { type CeuEntry, getCategoryLabel, isAccreditedIn } from '@/features/ceu';
import { formatCalendarDate } from '@/lib/dates';

import type { Learner } from './hooks/useLearner';

/** The words on a certificate, shared by its card and its PDF. */
export interface Certificate {
  courseTitle: string;
  recipientName: string;
  licenseNumber: string;
  accreditation: string;
  facts: { label: string; value: string }[];
}

/** Reads nothing from the course, which may have been edited or unpublished since the pass. */
export function buildCertificate(
  entry: CeuEntry,
  { name, state, licenseNumber }: Learner,
): Certificate {
  const isAccredited = state !== null && isAccreditedIn(entry, state);
  return {
    courseTitle: entry.title,
    recipientName: name,
    licenseNumber,
    accreditation: isAccredited
      ? `Accredited in ${stateNames[state]} · No. ${entry.accreditationNo}`
      : 'Not accredited for license renewal',
    facts: [
      { label: isAccredited ? 'CEU hours' : 'Study hours', value: String(entry.hours) },
      { label: 'Category', value: getCategoryLabel(entry.category) },
      { label: 'Completed', value: formatCalendarDate(entry.date) },
    ],
  };
}
