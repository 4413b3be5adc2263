import { createEntryFormSchema, requirementFormSchema } from './forms';

function parseEntry(overrides: object) {
  const values = {
    title: 'Peels',
    provider: 'School',
    hours: '1',
    category: 'general',
    date: '2027-01-09',
  };
  return createEntryFormSchema('2027-01-09').safeParse({ ...values, ...overrides });
}

describe('the entry form', () => {
  it.each(['2.5', '2,5', ' 2.5 ', '2.5h', '2,5 Hours'])('reads %j as 2.5 hours', (hours) => {
    expect(parseEntry({ hours }).data?.hours).toBe(2.5);
  });

  it.each(['0.25', '40'])('accepts the limit %s', (hours) => {
    expect(parseEntry({ hours }).success).toBe(true);
  });

  it.each([
    [{ hours: '0.2' }, 'Enter between 0.25 and 40 hours.'],
    [{ hours: '45' }, 'Enter between 0.25 and 40 hours.'],
    [{ hours: '1:30' }, 'Enter the hours as a number, such as 2.5.'],
    [{ hours: '3.999' }, 'Use at most two decimal places.'],
    [{ title: '  ' }, 'Enter the course title.'],
    [{ title: 'a'.repeat(151) }, 'Use at most 150 characters.'],
    [{ date: '2027-01-10' }, 'Choose today or an earlier day.'],
  ])('rejects case %# with its cause', (overrides, expectedMessage) => {
    expect(parseEntry(overrides).error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('the requirement form', () => {
  it('rejects minimums above the total', () => {
    const result = requirementFormSchema.safeParse({
      hoursRequired: '1',
      periodMonths: '24',
      categoryMins: [{ category: 'Safety', hours: '2', topics: ['safety'] }],
      isRecurring: false,
    });
    expect(result.error?.issues[0].path).toEqual(['hoursRequired']);
  });
});
