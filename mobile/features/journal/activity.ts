import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Client } from '@/features/people';
import type { Photo } from '@/features/photos';
import type { CalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import type { VisitNote } from './schema';
import { formatShortDate, getPhotoDate, sortNewestFirst } from './timeline';

/** A date or timestamp is empty when the person has no such record. */
export interface Activity {
  photoCount: number;
  lastPhotoAt: string;
  lastNoteAt: string;
  lastNoteDate: CalendarDate;
}

export type ActivityIndex = ReadonlyMap<string, Activity>;

const NO_ACTIVITY: Activity = { photoCount: 0, lastPhotoAt: '', lastNoteAt: '', lastNoteDate: '' };

function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}

/** Returns each person's activity by person id. */
export const indexActivity = weakMapMemoize(
  (photos: readonly Photo[], notes: readonly VisitNote[]): ActivityIndex => {
    const index = new Map<string, Activity>();
    function getActivity(personId: string): Activity {
      const activity = index.get(personId) ?? { ...NO_ACTIVITY };
      index.set(personId, activity);
      return activity;
    }
    for (const photo of photos) {
      const activity = getActivity(photo.clientId);
      activity.photoCount += 1;
      activity.lastPhotoAt = getLaterTimestamp(activity.lastPhotoAt, photo.takenAt);
    }
    for (const note of notes) {
      const activity = getActivity(note.clientId);
      activity.lastNoteAt = getLaterTimestamp(activity.lastNoteAt, note.createdAt);
      activity.lastNoteDate = getLaterTimestamp(activity.lastNoteDate, note.date);
    }
    return index;
  },
);

/** Sorts by the latest of a client's creation, newest photo and newest note. */
export function sortByRecentActivity(clients: readonly Client[], index: ActivityIndex): Client[] {
  return sortNewestFirst(clients, (client) => {
    const { lastPhotoAt, lastNoteAt } = index.get(client.id) ?? NO_ACTIVITY;
    return getLaterTimestamp(client.createdAt, getLaterTimestamp(lastPhotoAt, lastNoteAt));
  });
}

/** Formats "3 photos · last entry Jan 9". */
export function describeActivity(activity: Activity | undefined, today: CalendarDate): string {
  if (!activity) return 'No entries yet';
  const { photoCount, lastPhotoAt, lastNoteDate } = activity;
  const lastPhotoDate = photoCount > 0 ? getPhotoDate({ takenAt: lastPhotoAt }) : '';
  const lastDate = formatShortDate(getLaterTimestamp(lastPhotoDate, lastNoteDate), today);
  return photoCount > 0
    ? `${formatCount(photoCount, 'photo')} · last entry ${lastDate}`
    : `Last entry ${lastDate}`;
}
