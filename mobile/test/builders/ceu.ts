import type { CeuEntry } from '@/features/ceu';
import type { ApiSchemas } from '@/lib/api';

export function buildCeuEntry(overrides: Partial<CeuEntry> = {}): CeuEntry {
  return {
    id: crypto.randomUUID(),
    source: 'external',
    courseId: null,
    title: 'Peel workshop',
    provider: 'Hill Country Esthetics',
    hours: 1.5,
    category: 'general',
    date: '2026-11-12',
    certificatePhotoUri: null,
    certificateRemoteKey: null,
    accreditationNo: null,
    accreditedStates: [],
    ...overrides,
  };
}

export function buildCourseEntry(overrides: Partial<CeuEntry> = {}): CeuEntry {
  return buildCeuEntry({
    id: 'course-sanitation',
    source: 'app',
    courseId: 'sanitation',
    title: 'Sanitation and Infection Control',
    provider: 'Lamella',
    hours: 1,
    category: 'sanitation',
    date: '2027-01-04',
    accreditationNo: 'SAMPLE-0003',
    accreditedStates: ['TX'],
    ...overrides,
  });
}

export function buildStateRule(
  overrides: Partial<ApiSchemas['StateRequirement']> = {},
): ApiSchemas['StateRequirement'] {
  return {
    state: 'TX',
    hoursRequired: 4,
    periodMonths: 24,
    categoryMins: [
      { category: 'Sanitation', hours: 1, topics: ['sanitation'] },
      { category: 'Human trafficking awareness', hours: 1, topics: ['human_trafficking'] },
    ],
    board: 'Texas Department of Licensing and Regulation',
    citation: '16 TAC 83.25',
    note: null,
    verificationNote: null,
    sourceUrl: 'https://example.com/texas',
    sourceKind: 'official',
    sourceYear: 2026,
    ...overrides,
  };
}
