import fc from 'fast-check';
import { z } from 'zod';

import { clients, maya } from '@/test/testStore';

import { defineCollection } from './collection';
import { mergeRecords, mergeTexts } from './mergeRecords';

type Fields = Partial<typeof maya>;

function mergeClients(base: Fields | null, local: Fields, remote: Fields) {
  return mergeRecords(
    clients,
    { base: base && { ...maya, ...base } },
    { ...maya, ...local },
    { ...maya, ...remote },
  );
}

const routines = defineCollection({
  name: 'routines',
  schema: z.object({
    id: z.string(),
    steps: z.array(z.object({ id: z.string(), product: z.string() })).max(3),
  }),
});

/** A step is written `id` or `id=product`. */
function buildRoutine(steps: string) {
  const parseStep = (step: string) => ({
    id: step.split('=')[0],
    product: step.split('=')[1] ?? '',
  });
  return { id: 'routine', steps: steps.split(' ').map(parseStep) };
}

test('where both changed one plain value, this phone’s wins', () => {
  expect(mergeClients({}, { name: 'Local' }, { name: 'Remote' })).toMatchObject({ name: 'Local' });
});

test('without a common ancestor, stored values win and blanks are filled', () => {
  expect(
    mergeClients(null, { name: 'Default', notes: 'Local note' }, { name: 'Stored' }),
  ).toMatchObject({ name: 'Stored', notes: 'Local note' });
});

test('a set keeps an item that was added again after its removal got no response', () => {
  const merged = mergeRecords(
    clients,
    { base: { ...maya, concerns: ['a'] }, sent: { ...maya, concerns: [] } },
    { ...maya, concerns: ['a'] },
    { ...maya, concerns: ['b'] },
  );
  expect(merged).toMatchObject({ concerns: ['b', 'a'] });
});

test('a set keeps the additions and removals of both', () => {
  const merged = mergeClients(
    { concerns: ['a', 'b', 'c'] },
    { concerns: ['b', 'c', 'd'] },
    { concerns: ['a', 'c', 'e'] },
  );
  expect(merged).toMatchObject({ concerns: ['c', 'e', 'd'] });
});

describe('a set in which null is unanswered and [] is none', () => {
  const people = defineCollection({
    name: 'people',
    schema: z.object({ id: z.string(), answers: z.array(z.string()).nullable() }),
    setFields: ['answers'],
  });
  const buildPerson = (answers: string[] | null) => ({ id: 'me', answers });

  test.each([
    { base: undefined, local: null, remote: [], expected: [] },
    { base: undefined, local: [], remote: ['a'], expected: ['a'] },
    { base: null, local: [], remote: ['a'], expected: ['a'] },
    { base: ['a'], local: null, remote: ['a', 'b'], expected: ['b'] },
    { base: ['a', 'b'], local: ['a'], remote: ['b'], expected: null },
  ])('$local and $remote on $base give $expected', ({ base, local, remote, expected }) => {
    const pending = { base: base === undefined ? null : buildPerson(base) };
    expect(mergeRecords(people, pending, buildPerson(local), buildPerson(remote))).toEqual(
      buildPerson(expected),
    );
  });
});

test('a note that both extended has its old lines once', () => {
  expect(
    mergeClients({ notes: 'Dry' }, { notes: 'Dry\nPeel' }, { notes: 'Dry\nMask' }),
  ).toMatchObject({ notes: 'Dry\nMask\nPeel' });
});

test.each([
  ['edits to different steps', 'a=gel b', 'a b=oil', 'a=gel b=oil'],
  ['an addition and a removal', 'a b c', 'b', 'b c'],
  ['a local reorder and a remote edit', 'b a', 'a=gel b', 'b a=gel'],
  ['a local edit and a remote reorder', 'a=gel b', 'b a', 'b a=gel'],
])('a list merged by id keeps %s', (_description, local, remote, expected) => {
  const merged = mergeRecords(
    routines,
    { base: buildRoutine('a b') },
    buildRoutine(local),
    buildRoutine(remote),
  );
  expect(merged).toEqual(buildRoutine(expected));
});

test('a combination that fails the schema gives this phone’s record', () => {
  const local = buildRoutine('a b c');
  expect(
    mergeRecords(routines, { base: buildRoutine('a b') }, local, buildRoutine('a b d')),
  ).toEqual(local);
});

test('a merged text has every line of both texts, in order', () => {
  const lines = fc.array(fc.constantFrom('Dry', 'Peel', 'Mask', ' '), {
    minLength: 1,
    maxLength: 6,
  });
  const isSubsequence = (part: string[], whole: string[]) =>
    whole.reduce((matchCount, line) => matchCount + Number(line === part[matchCount]), 0) ===
    part.length;
  fc.assert(
    fc.property(lines, lines, (local, remote) => {
      const merged = mergeTexts(local.join('\n'), remote.join('\n')).split('\n');
      expect([isSubsequence(local, merged), isSubsequence(remote, merged)]).toEqual([true, true]);
    }),
  );
});
