import type { CeuEntry } from '../schema';

type Accreditation = Pick<CeuEntry, 'accreditationNo' | 'accreditedStates'>;

export function isAccreditedIn(
  { accreditationNo, accreditedStates }: Accreditation,
  state: string | null,
): boolean {
  return accreditationNo !== null && state !== null && accreditedStates.includes(state);
}

/** Study hours come from our own courses where they are not accredited. They never count there. */
export function isStudyEntry(entry: CeuEntry, state: string | null): boolean {
  return entry.source === 'app' && !isAccreditedIn(entry, state);
}
