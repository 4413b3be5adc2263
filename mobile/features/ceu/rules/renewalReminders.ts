import { setHours } from 'date-fns/setHours';

import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  parseCalendarDate,
} from '@/lib/dates';
import type { Reminder } from '@/services';

const REMINDER_DAY_COUNTS = [90, 30, 7];
const REMINDER_HOUR = 9;

/** Returns the reminders that are still ahead of `now`. */
export function buildRenewalReminders(licenseExpiry: CalendarDate, now: Date): Reminder[] {
  return REMINDER_DAY_COUNTS.flatMap((dayCount): Reminder[] => {
    const date = setHours(
      parseCalendarDate(addCalendarDays(licenseExpiry, -dayCount)),
      REMINDER_HOUR,
    );
    if (date <= now) return [];
    return [
      {
        title: `${dayCount} days left to renew`,
        body: `Your license expires on ${formatCalendarDate(licenseExpiry)}. Check your hours.`,
        trigger: { type: 'date', date },
        target: { screen: 'CeuTracker' },
      },
    ];
  });
}
