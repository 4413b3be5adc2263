import type { ApiSchemas } from '@/lib/api';

export type Content = ApiSchemas['Content'];
export type Course = ApiSchemas['Course'];
export type Lesson = ApiSchemas['Lesson'];
export type QuizQuestion = ApiSchemas['QuizQuestion'];
export type Article = ApiSchemas['Article'];
export type PathologyEntry = ApiSchemas['PathologyEntry'];
export type Resource = ApiSchemas['Resource'];

export type LessonSummary = Omit<Lesson, 'body'>;
export type ArticleSummary = Omit<Article, 'body'>;

/** The part of the content that lists need. It is small enough to restore at launch. */
export interface Catalog {
  entityTag: string | null;
  courses: Course[];
  lessons: LessonSummary[];
  articles: ArticleSummary[];
  pathologyEntryCount: number;
  resourceCount: number;
  stateRequirements: Content['stateRequirements'];
}
