import fc from 'fast-check';

import { toCalendarDate } from '@/lib/dates';
import { buildPhotoSeries, buildVisitNote } from '@/test/builders/journal';
import { buildPhoto } from '@/test/builders/people';

import {
  choosePhotoPair,
  formatInterval,
  formatShortDate,
  getPhotoDate,
  groupByMonth,
  listPersonNotes,
  listPersonPhotos,
  replaceDate,
} from './timeline';

const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2027-12-31'),
  noInvalidDate: true,
});
const [oldest, middle, newest] = buildPhotoSeries();

describe('the timeline', () => {
  it('lists only the person’s photos, newest first', () => {
    const photos = [middle, buildPhoto({ clientId: 'me' }), newest, oldest];
    expect(listPersonPhotos(photos, 'client-maya')).toEqual([newest, middle, oldest]);
  });

  it('orders notes by their date, not by when they were written', () => {
    const recentNote = buildVisitNote({
      date: '2026-12-01',
      createdAt: '2026-12-01T10:00:00.000Z',
    });
    const backdatedNote = buildVisitNote({
      date: '2026-10-01',
      createdAt: '2027-01-01T10:00:00.000Z',
    });
    expect(listPersonNotes([backdatedNote, recentNote], 'client-maya')).toEqual([
      recentNote,
      backdatedNote,
    ]);
  });

  it('puts every photo in the single section of its month', () => {
    fc.assert(
      fc.property(fc.array(instants), (dates) => {
        const photos = dates.map((date) => buildPhoto({ takenAt: date.toISOString() }));
        const sections = groupByMonth(listPersonPhotos(photos, 'client-maya'), getPhotoDate);
        for (const photo of photos) {
          const matches = sections.filter(({ key }) => getPhotoDate(photo).startsWith(key));
          expect(matches.map(({ data }) => data.includes(photo))).toEqual([true]);
        }
      }),
    );
  });
});

describe('replaceDate', () => {
  it('returns a timestamp on the chosen day', () => {
    fc.assert(
      fc.property(instants, instants.map(toCalendarDate), (instant, date) => {
        expect(getPhotoDate({ takenAt: replaceDate(instant.toISOString(), date) })).toBe(date);
      }),
    );
  });
});

describe('formatInterval', () => {
  it.each([
    ['2026-09-12', 'Same day'],
    ['2026-09-13', '1 day apart'],
    ['2026-09-25', '13 days apart'],
    ['2026-09-26', '2 weeks apart'],
    ['2027-01-09', '17 weeks apart'],
    ['2027-03-12', '6 months apart'],
    ['2028-09-12', '2 years apart'],
    ['2028-10-20', '2 years, 1 month apart'],
  ])('formats September 12, 2026 to %s as %s', (end, expectedText) => {
    expect(formatInterval('2026-09-12', end)).toBe(expectedText);
  });
});

describe('formatShortDate', () => {
  it.each([
    ['2026-09-12', 'Sep 12'],
    ['2026-01-12', 'Jan 12, 2026'],
  ])('formats %s as %s in January 2027', (date, expectedText) => {
    expect(formatShortDate(date, '2027-01-09')).toBe(expectedText);
  });
});

describe('choosePhotoPair', () => {
  const photos = [newest, middle, oldest];

  it('defaults to the oldest and the newest photo', () => {
    expect(choosePhotoPair(photos)).toEqual({ before: oldest, after: newest });
  });

  it('pairs one selected photo with the oldest', () => {
    expect(choosePhotoPair(photos, [middle.id])).toEqual({ before: oldest, after: middle });
  });

  it('orders a selection by date', () => {
    expect(choosePhotoPair(photos, [newest.id, middle.id])).toEqual({
      before: middle,
      after: newest,
    });
  });

  it('replaces a selected photo that was deleted', () => {
    expect(choosePhotoPair(photos, ['deleted', oldest.id])).toEqual({
      before: oldest,
      after: newest,
    });
  });

  it('returns null for a single photo', () => {
    expect(choosePhotoPair([oldest])).toBeNull();
  });
});
