export { Cover, Diagram } from './components/Artwork';
export { ContentFallback, MissingContentScreen } from './components/ContentFallback';
export { contentFeature } from './feature';
export { useCatalog, useContent, useStateRequirements } from './queries';
export type {
  Article,
  ArticleSummary,
  Catalog,
  Content,
  Course,
  Lesson,
  LessonSummary,
  PathologyEntry,
  QuizQuestion,
  Resource,
} from './types';
export { Markdown } from './markdown/Markdown';
export { MARKDOWN_PRINT_STYLES, renderMarkdownHtml } from './markdown/renderMarkdownHtml';
