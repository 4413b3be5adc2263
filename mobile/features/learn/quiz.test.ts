import fc from 'fast-check';

import { buildQuizQuestions } from '@/test/builders/content';

import { drawQuestions, gradeQuiz } from './quiz';

const pool = buildQuizQuestions(25);
const drawnQuestions = fc
  .infiniteStream(fc.double({ min: 0, max: 1, noNaN: true }))
  .map((numbers) => drawQuestions(pool, 20, () => numbers.next().value));

function answerQuestions(correctCount: number, questionCount: number) {
  return buildQuizQuestions(questionCount).map((question, index) => ({
    ...question,
    selectedIndex: index < correctCount ? question.correctIndex : 0,
  }));
}

describe('drawQuestions', () => {
  it('draws distinct questions', () => {
    fc.assert(
      fc.property(drawnQuestions, (questions) => {
        expect(new Set(questions.map(({ id }) => id)).size).toBe(20);
      }),
    );
  });

  it('keeps correctIndex on the right option', () => {
    fc.assert(
      fc.property(drawnQuestions, (questions) => {
        expect(questions.map(({ options, correctIndex }) => options[correctIndex])).toEqual(
          Array(20).fill('Right'),
        );
      }),
    );
  });

  it('orders questions and options by the random numbers', () => {
    let descendingNumber = 1;
    const [question] = drawQuestions(pool, 1, () => (descendingNumber -= 0.01));
    expect(question).toMatchObject({
      id: 'question-24',
      options: ['Wrong C', 'Wrong B', 'Right', 'Wrong A'],
    });
  });

  it('draws the whole pool when it is smaller than the count', () => {
    expect(drawQuestions(buildQuizQuestions(5), 20)).toHaveLength(5);
  });
});

describe('gradeQuiz', () => {
  it.each([
    [17, 20, 85, true],
    [16, 20, 80, true],
    [15, 20, 75, false],
    [39, 49, 79, false],
  ])('grades %i of %i as %i', (correctCount, questionCount, score, passed) => {
    expect(gradeQuiz(answerQuestions(correctCount, questionCount))).toEqual({ score, passed });
  });
});
