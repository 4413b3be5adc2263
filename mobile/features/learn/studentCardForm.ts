import { z } from 'zod';

import { parseDecimal } from '@/lib/numbers';

const SCORE_MESSAGE = 'Enter a score from 0 to 100, or leave it empty.';

export const studentCardFormSchema = z.object({
  studentName: z.string().trim().min(1, 'Enter the student’s name.'),
  courseId: z.string().min(1, 'Choose a course.'),
  completedLessonIds: z.array(z.string()),
  quizScore: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseDecimal(text.replace(/%$/, '')) ?? NaN)))
    .pipe(z.number(SCORE_MESSAGE).max(100, SCORE_MESSAGE).nullable()),
  note: z.string().trim(),
});
