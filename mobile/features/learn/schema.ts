import { z } from 'zod';

import { timestampSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

/** A copy of a question as it was asked, so that an editor's change cannot alter an answer. */
const askedQuestionSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int(),
  explanation: z.string(),
  selectedIndex: z.int().nullable(),
});

const lessonCompletionSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  completedAt: timestampSchema,
});

const readingPositionSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  /** The scroll offset divided by the content height, which survives a change of text size. */
  scrollFraction: z.number(),
  updatedAt: timestampSchema,
});

const quizAttemptSchema = z.object({
  id: z.string(),
  questions: z.array(askedQuestionSchema),
  currentIndex: z.int(),
});

const quizResultSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  score: z.int().min(0).max(100),
  passed: z.boolean(),
  takenAt: timestampSchema,
  /** True for the pass that recorded the course's hours. */
  hasEarnedHours: z.boolean(),
  questions: z.array(askedQuestionSchema),
});

export type AskedQuestion = z.infer<typeof askedQuestionSchema>;
export type LessonCompletion = z.infer<typeof lessonCompletionSchema>;
export type ReadingPosition = z.infer<typeof readingPositionSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
export type QuizResult = z.infer<typeof quizResultSchema>;

/** Keyed by lesson id. */
export const lessonCompletionCollection = defineCollection({
  name: 'lessonCompletions',
  schema: lessonCompletionSchema,
});

/** Keyed by lesson id. */
export const readingPositionCollection = defineCollection({
  name: 'readingPositions',
  schema: readingPositionSchema,
  isLocalOnly: true,
});

/** The quiz in progress, keyed by course id. */
export const quizAttemptCollection = defineCollection({
  name: 'quizAttempts',
  schema: quizAttemptSchema,
  isLocalOnly: true,
});

export const quizResultCollection = defineCollection({
  name: 'quizResults',
  schema: quizResultSchema,
});

/** The ids of the questions whose latest answer was wrong. */
export const missedQuestionCollection = defineCollection({
  name: 'missedQuestions',
  schema: z.object({ id: z.string() }),
});
