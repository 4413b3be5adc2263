import type { QuizQuestion } from '@/features/content';

import type { AskedQuestion } from './schema';

export const QUIZ_QUESTION_COUNT = 20;
export const PASSING_SCORE = 80;

function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/** Draws up to `count` questions from `pool`, and shuffles them and their options. */
export function drawQuestions(
  pool: readonly QuizQuestion[],
  count: number,
  getRandom: () => number = Math.random,
): AskedQuestion[] {
  return shuffleItems(pool, getRandom)
    .slice(0, count)
    .map(({ id, prompt, options, correctIndex, explanation }) => {
      const shuffledOptions = shuffleItems([...options.entries()], getRandom);
      return {
        id,
        prompt,
        explanation,
        options: shuffledOptions.map(([, text]) => text),
        correctIndex: shuffledOptions.findIndex(([index]) => index === correctIndex),
        selectedIndex: null,
      };
    });
}

export function selectAnswer(
  questions: readonly AskedQuestion[],
  questionIndex: number,
  selectedIndex: number,
): AskedQuestion[] {
  return questions.map((question, index) =>
    index === questionIndex ? { ...question, selectedIndex } : question,
  );
}

export function isAnsweredCorrectly({ selectedIndex, correctIndex }: AskedQuestion): boolean {
  return selectedIndex === correctIndex;
}

/** Rounds down, so that a score of 80 is never shown for less than 80%. */
export function gradeQuiz(questions: readonly AskedQuestion[]): { score: number; passed: boolean } {
  const score = Math.floor((questions.filter(isAnsweredCorrectly).length * 100) / questions.length);
  return { score, passed: score >= PASSING_SCORE };
}
