import { selectRecord, useAppSelector, useRecord } from '@/store';

import { DEFAULT_PROFILE, ME_ID, type Profile, profileCollection } from './schema';

/** Returns the defaults before onboarding has stored a profile. */
export function useProfile(): Profile {
  return useRecord(profileCollection, ME_ID) ?? DEFAULT_PROFILE;
}

export function useHasProfile(): boolean {
  return useAppSelector((state) => selectRecord(state, profileCollection, ME_ID) !== undefined);
}
