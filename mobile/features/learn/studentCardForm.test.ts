import { studentCardFormSchema } from './studentCardForm';

const { quizScore } = studentCardFormSchema.shape;

it.each([
  ['85', 85],
  [' 85 % ', 85],
  ['87,5', 87.5],
  ['0', 0],
  ['', null],
])('reads the quiz score %j as %s', (text, expectedScore) => {
  expect(quizScore.parse(text)).toBe(expectedScore);
});

it.each(['101', '-5', 'A+'])('rejects the quiz score %j', (text) => {
  expect(quizScore.safeParse(text).error?.issues[0].message).toMatch('from 0 to 100');
});
