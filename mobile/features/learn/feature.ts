import type { Feature } from '@/lib/feature';

import {
  lessonCompletionCollection,
  missedQuestionCollection,
  quizAttemptCollection,
  quizResultCollection,
  readingPositionCollection,
} from './schema';
import { CertificateScreen } from './screens/CertificateScreen';
import { CourseScreen } from './screens/CourseScreen';
import { LessonScreen } from './screens/LessonScreen';
import { PracticeScreen } from './screens/PracticeScreen';
import { QuizResultScreen } from './screens/QuizResultScreen';
import { QuizReviewScreen } from './screens/QuizReviewScreen';
import { QuizScreen } from './screens/QuizScreen';
import { StudentProgressCardScreen } from './screens/StudentProgressCardScreen';
import { StudyProgressScreen } from './screens/StudyProgressScreen';

export const learnFeature = {
  collections: [
    lessonCompletionCollection,
    missedQuestionCollection,
    quizAttemptCollection,
    quizResultCollection,
    readingPositionCollection,
  ],
  screens: {
    Certificate: CertificateScreen,
    Course: CourseScreen,
    Lesson: LessonScreen,
    Practice: PracticeScreen,
    Quiz: QuizScreen,
    QuizResult: QuizResultScreen,
    QuizReview: QuizReviewScreen,
    StudentProgressCard: StudentProgressCardScreen,
    StudyProgress: StudyProgressScreen,
  },
} satisfies Feature;
