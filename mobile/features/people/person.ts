import { ME_ID, type Profile, profileCollection, type SkinProfile } from '@/features/profile';
import { patchRecord, type RecordChange, type RecordReference } from '@/store';

import { type Client, clientCollection } from './schema';

/** The user or one of their clients: whoever a photo, scan or routine is for. */
export interface Person extends SkinProfile {
  id: string;
  name: string;
  isMe: boolean;
  hasPhotoConsent: boolean;
}

export function pickSkinProfile(source: SkinProfile): SkinProfile {
  const { skinType, concerns, sensitivities, contraindications } = source;
  return { skinType, concerns, sensitivities, contraindications };
}

export function convertProfileToPerson(profile: Profile): Person {
  return { ...pickSkinProfile(profile), id: ME_ID, name: 'Me', isMe: true, hasPhotoConsent: true };
}

export function convertClientToPerson(client: Client): Person {
  return {
    ...pickSkinProfile(client),
    id: client.id,
    name: client.displayName,
    isMe: false,
    hasPhotoConsent: client.photoConsentDate !== null,
  };
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns "your" or "Maya’s". */
export function formatPossessive(person: Person): string {
  return person.isMe ? 'your' : `${getFirstName(person.name)}’s`;
}

/** The `getParent` of a record that belongs to a person. The user's own records have no parent. */
export function getPersonParent(personId: string): RecordReference | null {
  return personId === ME_ID ? null : { collection: clientCollection.name, id: personId };
}

export function patchSkinProfile(
  personId: string,
  fields: Partial<SkinProfile>,
  initialFields?: Partial<SkinProfile>,
): RecordChange {
  return personId === ME_ID
    ? patchRecord(profileCollection, ME_ID, fields, initialFields)
    : patchRecord(clientCollection, personId, fields, initialFields);
}
