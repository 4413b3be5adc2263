import type { VisitNote } from '@/features/journal';

import { buildPhoto } from './people';

export function buildVisitNote(overrides: Partial<VisitNote> = {}): VisitNote {
  return {
    id: crypto.randomUUID(),
    clientId: 'client-maya',
    date: '2026-09-12',
    text: 'Enzyme mask and light extractions.',
    createdAt: '2026-09-12T17:00:00.000Z',
    ...overrides,
  };
}

/** Returns noon in the local time zone, so that a test sees `date` in every zone. */
export function toLocalNoon(date: string) {
  return new Date(`${date}T12:00`).toISOString();
}

/** Three photos over 17 weeks, oldest first. */
export function buildPhotoSeries(clientId = 'client-maya') {
  return [
    buildPhoto({ clientId, takenAt: toLocalNoon('2026-09-05'), note: 'First visit' }),
    buildPhoto({ clientId, takenAt: toLocalNoon('2026-11-14'), note: 'After enzyme mask' }),
    buildPhoto({ clientId, takenAt: toLocalNoon('2027-01-02'), note: 'Calmer along the jaw' }),
  ] as const;
}
