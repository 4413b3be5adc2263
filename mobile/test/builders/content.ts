import type {
  Article,
  Content,
  Course,
  Lesson,
  PathologyEntry,
  QuizQuestion,
} from '@/features/content';

const COVER_SVG = '<svg viewBox="0 0 240 240"><rect width="240" height="240"/></svg>';

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: 'barrier',
    title: 'The Skin Barrier',
    summary: 'How skin holds water.',
    stage: ['student', 'licensed'],
    ceuHours: 1,
    category: 'general',
    accreditationNo: 'TEST-0001',
    accreditedStates: ['TX'],
    lessonIds: ['barrier-1', 'barrier-2'],
    coverSvg: COVER_SVG,
    ...overrides,
  };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'barrier-1',
    courseId: 'barrier',
    order: 1,
    title: 'Layers of the epidermis',
    body: 'Every surface cell began in the basal layer.',
    videoUrl: null,
    readingMinutes: 5,
    ...overrides,
  };
}

/** The right option of each question is "Right". */
export function buildQuizQuestions(count: number): QuizQuestion[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `question-${index}`,
    courseId: 'barrier',
    prompt: `Prompt ${index}`,
    options: ['Wrong A', 'Right', 'Wrong B', 'Wrong C'],
    correctIndex: 1,
    explanation: `Explanation ${index}`,
  }));
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'cortisol',
    collection: 'hormones',
    title: 'Cortisol and repair',
    summary: 'What stress does to skin.',
    body: 'Stress slows barrier recovery.',
    glands: ['adrenal'],
    habits: ['stress'],
    coverSvg: COVER_SVG,
    readingMinutes: 4,
    ...overrides,
  };
}

export function buildPathologyEntry(overrides: Partial<PathologyEntry> = {}): PathologyEntry {
  return {
    id: 'impetigo',
    category: 'Infections',
    name: 'Impetigo',
    aliases: [],
    summary: 'A surface infection.',
    appearanceLight: 'Honey-colored crusts.',
    appearanceDeep: 'Golden crusts on a violet base.',
    lookAlikes: [],
    isContagious: true,
    avoid: ['Any service'],
    action: 'refer',
    guidance: 'Postpone and advise medical care.',
    lesionTypes: [],
    ...overrides,
  };
}

export function buildContent(overrides: Partial<Content> = {}): Content {
  return {
    courses: [buildCourse()],
    lessons: [
      buildLesson(),
      buildLesson({ id: 'barrier-2', order: 2, title: 'Lipids', body: 'Ceramides seal the gaps.' }),
    ],
    quizQuestions: buildQuizQuestions(25),
    articles: [buildArticle()],
    pathologyEntries: [buildPathologyEntry()],
    resources: [],
    diagrams: [],
    stateRequirements: [],
    ...overrides,
  };
}
