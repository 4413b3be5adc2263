import { buildPhotoSeries, buildVisitNote } from '@/test/builders/journal';
import { buildClient, buildPhoto } from '@/test/builders/people';

import { describeActivity, indexActivity, sortByRecentActivity } from './activity';

describe('sortByRecentActivity', () => {
  it('ranks clients by their latest photo, note or creation', () => {
    const clients = [
      buildClient({ id: 'idle' }),
      buildClient({ id: 'photographed' }),
      buildClient({ id: 'new', createdAt: '2026-12-02T10:00:00.000Z' }),
      buildClient({ id: 'noted' }),
    ];
    const index = indexActivity(
      [buildPhoto({ clientId: 'photographed', takenAt: '2026-12-01T10:00:00.000Z' })],
      [buildVisitNote({ clientId: 'noted', createdAt: '2026-12-03T10:00:00.000Z' })],
    );
    expect(sortByRecentActivity(clients, index).map(({ id }) => id)).toEqual([
      'noted',
      'new',
      'photographed',
      'idle',
    ]);
  });
});

describe('describeActivity', () => {
  const note = buildVisitNote({ date: '2027-01-05' });

  it.each([
    ['No entries yet', [], []],
    ['Last entry Jan 5', [], [note]],
    ['3 photos · last entry Jan 2', buildPhotoSeries(), []],
    ['3 photos · last entry Jan 5', buildPhotoSeries(), [note]],
  ])('reads %j', (expectedText, photos, notes) => {
    expect(describeActivity(indexActivity(photos, notes).get('client-maya'), '2027-01-09')).toBe(
      expectedText,
    );
  });
});
