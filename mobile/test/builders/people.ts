import type { Client } from '@/features/people';
import type { Photo } from '@/features/photos';
import type { Profile } from '@/features/profile';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'me',
    path: 'professional',
    careerStage: 'licensed',
    state: 'TX',
    name: '',
    licenseNumber: '',
    licenseExpiry: null,
    skinType: null,
    concerns: [],
    sensitivities: null,
    contraindications: null,
    ...overrides,
  };
}

export function buildPersonalProfile(overrides: Partial<Profile> = {}): Profile {
  return buildProfile({ path: 'personal', careerStage: null, state: null, ...overrides });
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: 'client-maya',
    displayName: 'Maya R.',
    skinType: 'combination',
    concerns: [],
    sensitivities: [],
    contraindications: [],
    notes: '',
    photoConsentDate: '2026-09-12',
    createdAt: '2026-09-12T17:00:00.000Z',
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const key = crypto.randomUUID();
  return {
    id: key,
    clientId: 'client-maya',
    uri: `photos/${key}.jpg`,
    remoteKey: null,
    takenAt: '2026-09-12T17:00:00.000Z',
    note: '',
    ...overrides,
  };
}
