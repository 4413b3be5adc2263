import { buildCeuEntry, buildCourseEntry, buildStateRule } from '@/test/builders/ceu';
import { buildProfile } from '@/test/builders/people';

import { buildCeuSummary, type CeuInputs, listEarlierPeriods } from './summary';
import { formatGapCaveat, getHeadline, getRingHours } from './wording';

const licenseExpiry = '2027-09-30';
const noHoursRule = buildStateRule({ hoursRequired: 0, categoryMins: [] });
const completeEntries = [
  buildCeuEntry({ hours: 3, category: 'sanitation' }),
  buildCeuEntry({ hours: 1, category: 'human_trafficking' }),
];
const exemption = {
  id: 'TX-esthetician',
  hoursRequired: 0,
  periodMonths: 24,
  categoryMins: [],
  effectiveDate: '2027-01-09',
  isRecurring: false,
};

function buildInputs(overrides: Partial<CeuInputs>): CeuInputs {
  return {
    profile: buildProfile({ licenseExpiry }),
    entries: [],
    stateRule: buildStateRule(),
    ownRequirement: undefined,
    goalHours: null,
    today: '2027-01-09',
    ...overrides,
  };
}

function buildSummary(overrides: Partial<CeuInputs>) {
  return buildCeuSummary(buildInputs(overrides));
}

describe('the current period', () => {
  it.each([
    ['2025-09-30', 0],
    ['2025-10-01', 1.5],
    ['2027-09-30', 1.5],
    ['2027-10-01', 0],
  ])('counts an entry dated %s as %d hours', (date, expectedHours) => {
    expect(buildSummary({ entries: [buildCeuEntry({ date })] }).earnedHours).toBe(expectedHours);
  });

  it('ends today without an expiry date', () => {
    expect(buildSummary({ profile: buildProfile() }).period).toEqual({
      start: '2025-01-10',
      end: '2027-01-09',
    });
  });

  it('does not roll over after expiry', () => {
    expect(buildSummary({ today: '2027-12-01' }).period?.end).toBe(licenseExpiry);
  });

  it('lists entries dated after expiry separately', () => {
    const entries = [buildCeuEntry({ date: '2027-11-01' })];
    expect(buildSummary({ entries, today: '2027-12-01' }).entriesAfterExpiry).toEqual(entries);
  });

  it('includes every entry in a state with no rule', () => {
    const entries = [buildCeuEntry({ date: '2010-01-01' })];
    expect(buildSummary({ entries, stateRule: undefined }).earnedHours).toBe(1.5);
  });
});

describe('study hours', () => {
  it.each([{ accreditationNo: null }, { accreditedStates: ['FL'] }])(
    'come from a pass with %j',
    (accreditation) => {
      expect(buildSummary({ entries: [buildCourseEntry(accreditation)] })).toMatchObject({
        earnedHours: 0,
        studyHours: 1,
      });
    },
  );

  it('count toward a personal goal', () => {
    const entries = [buildCourseEntry({ accreditationNo: null })];
    expect(getRingHours(buildSummary({ entries, stateRule: noHoursRule, goalHours: 5 }))).toEqual({
      hours: 1,
      targetHours: 5,
    });
  });

  it('stay out of the ring where hours are required, even with a goal', () => {
    const entries = [buildCourseEntry({ accreditationNo: null })];
    expect(getRingHours(buildSummary({ entries, goalHours: 5 }))).toEqual({
      hours: 0,
      targetHours: 4,
    });
  });
});

describe('an own requirement', () => {
  const renewedProfile = buildProfile({ licenseExpiry: '2029-09-30' });

  it('replaces the state’s hours', () => {
    expect(buildSummary({ ownRequirement: exemption }).gap).toBe(0);
  });

  it('ends with its period', () => {
    expect(buildSummary({ ownRequirement: exemption, profile: renewedProfile }).gap).toBe(4);
  });

  it('outlasts a renewal when it recurs', () => {
    const ownRequirement = { ...exemption, isRecurring: true };
    expect(buildSummary({ ownRequirement, profile: renewedProfile }).gap).toBe(0);
  });
});

describe('getHeadline', () => {
  const instructor = buildProfile({ careerStage: 'instructor', licenseExpiry });

  it.each([
    ['4 hours to go', {}],
    [
      'Still needed: Sanitation and Human trafficking awareness',
      { entries: [buildCeuEntry({ hours: 4 })] },
    ],
    ['Required hours logged', { entries: completeEntries }],
    ['Add your expiration date', { entries: completeEntries, profile: buildProfile() }],
    ['No hours required', { stateRule: noHoursRule }],
    ['No state rule on file', { stateRule: undefined }],
    ['Confirm your requirement', { profile: instructor, stateRule: noHoursRule }],
    ['Confirm your requirement', { profile: instructor, entries: completeEntries }],
    ['No hours required', { profile: instructor, ownRequirement: exemption }],
  ])('says "%s" in case %#', (expectedHeadline, overrides) => {
    expect(getHeadline(buildSummary(overrides))).toBe(expectedHeadline);
  });
});

describe('formatGapCaveat', () => {
  it.each([
    [2, null],
    [3.5, 'Required topics still need 2 hours'],
    [4, null],
  ])('after %d elective hours returns %j', (hours, expectedCaveat) => {
    expect(formatGapCaveat(buildSummary({ entries: [buildCeuEntry({ hours })] }))).toBe(
      expectedCaveat,
    );
  });
});

describe('listEarlierPeriods', () => {
  it('skips a period that has no entries', () => {
    const entries = ['2026-01-01', '2025-01-01', '2021-01-01'].map((date) =>
      buildCeuEntry({ date }),
    );
    expect(listEarlierPeriods(buildInputs({ entries })).map(({ period }) => period.end)).toEqual([
      '2025-09-30',
      '2021-09-30',
    ]);
  });
});
