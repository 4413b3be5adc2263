import { differenceInMonths } from 'date-fns/differenceInMonths';

import type { Photo } from '@/features/photos';
import {
  type CalendarDate,
  countDaysBetween,
  formatCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/lib/dates';
import { formatCount } from '@/lib/text';

import type { VisitNote } from './schema';

export interface MonthSection<Item> {
  /** `YYYY-MM`. */
  key: string;
  data: Item[];
}

export function sortNewestFirst<Item>(
  items: readonly Item[],
  getTime: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, time: getTime(item) }))
    .sort((left, right) => (left.time > right.time ? -1 : Number(left.time < right.time)))
    .map(({ item }) => item);
}

/** Returns the person's photos, newest first. */
export function listPersonPhotos(photos: readonly Photo[], personId: string): Photo[] {
  return sortNewestFirst(
    photos.filter((photo) => photo.clientId === personId),
    (photo) => photo.takenAt,
  );
}

/** Returns the person's visit notes, newest first. */
export function listPersonNotes(notes: readonly VisitNote[], personId: string): VisitNote[] {
  return sortNewestFirst(
    notes.filter((note) => note.clientId === personId),
    (note) => note.date + note.createdAt,
  );
}

/** `items` must be sorted by date. */
export function groupByMonth<Item>(
  items: readonly Item[],
  getDate: (item: Item) => CalendarDate,
): MonthSection<Item>[] {
  const sections: MonthSection<Item>[] = [];
  for (const item of items) {
    const key = getDate(item).slice(0, 'YYYY-MM'.length);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(item);
    else sections.push({ key, data: [item] });
  }
  return sections;
}

export function getPhotoDate({ takenAt }: Pick<Photo, 'takenAt'>): CalendarDate {
  return toCalendarDate(new Date(takenAt));
}

/** Returns the timestamp on `date` that has the local time of day of `timestamp`. */
export function replaceDate(timestamp: string, date: CalendarDate): string {
  const day = parseCalendarDate(date);
  const instant = new Date(timestamp);
  instant.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return instant.toISOString();
}

/** Formats "Sep 12", with the year for a date that is 11 months or more before `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatCalendarDate(date, countMonthsBetween(date, today) < 11 ? 'MMM d' : undefined);
}

function countMonthsBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInMonths(parseCalendarDate(end), parseCalendarDate(start));
}

/** Formats the time from `start` to `end` in whole units, such as "17 weeks apart". */
export function formatInterval(start: CalendarDate, end: CalendarDate): string {
  const dayCount = countDaysBetween(start, end);
  const monthCount = countMonthsBetween(start, end);
  if (dayCount === 0) return 'Same day';
  if (dayCount < 14) return `${formatCount(dayCount, 'day')} apart`;
  if (monthCount < 6) return `${Math.floor(dayCount / 7)} weeks apart`;
  if (monthCount < 24) return `${monthCount} months apart`;
  const remainder = monthCount % 12 === 0 ? '' : `, ${formatCount(monthCount % 12, 'month')}`;
  return `${Math.floor(monthCount / 12)} years${remainder} apart`;
}

export const pairSideLabels = { before: 'Before', after: 'After' } as const;

export interface PhotoPair {
  before: Photo;
  after: Photo;
}

/**
 * Returns the photos with `selectedIds` in date order. The oldest photo, then the newest, replaces
 * one that is not selected or no longer exists. `photos` is sorted newest first.
 */
export function choosePhotoPair(
  photos: readonly Photo[],
  selectedIds: readonly string[] = [],
): PhotoPair | null {
  const selectedPhotos = photos.filter((photo) => selectedIds.includes(photo.id));
  const candidates = [...new Set([...selectedPhotos, photos.at(-1), photos[0]])].slice(0, 2);
  const [after, before] = photos.filter((photo) => candidates.includes(photo));
  return before && after ? { before, after } : null;
}
