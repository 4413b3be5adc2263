export { ArticleGrid, HabitArticleCard } from './components/ArticleCards';
export { BookmarkButton } from './components/BookmarkButton';
export { ReadingHeader } from './components/ReadingHeader';
export { libraryFeature } from './feature';
