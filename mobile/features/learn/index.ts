export { CourseProgressCard } from './components/CourseProgressCard';
export { NextLessonCard } from './components/NextLessonCard';
export { learnFeature } from './feature';
export { LearnScreen } from './screens/LearnScreen';
