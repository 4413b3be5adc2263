import { buildRenewalReminders } from './renewalReminders';

function listDates(now: Date) {
  return buildRenewalReminders('2027-04-01', now).map(({ trigger }) => trigger.date);
}

describe('buildRenewalReminders', () => {
  it('reminds at 9:00, 90, 30 and 7 days ahead, across daylight saving', () => {
    expect(listDates(new Date(2026, 11, 1))).toEqual([
      new Date(2027, 0, 1, 9),
      new Date(2027, 2, 2, 9),
      new Date(2027, 2, 25, 9),
    ]);
  });

  it('omits reminders whose time has passed', () => {
    expect(listDates(new Date(2027, 2, 2, 10))).toEqual([new Date(2027, 2, 25, 9)]);
  });
});
