import type { Feature } from '@/lib/feature';

import { bookmarkCollection } from './schema';
import { ArticleScreen } from './screens/ArticleScreen';
import { BookmarksScreen } from './screens/BookmarksScreen';
import { HabitArticlesScreen } from './screens/HabitArticlesScreen';
import { HormoneMapScreen } from './screens/HormoneMapScreen';
import { LibrarySearchScreen } from './screens/LibrarySearchScreen';
import { PathologyEntryScreen } from './screens/PathologyEntryScreen';
import { PathologyGuideScreen } from './screens/PathologyGuideScreen';
import { ResourceScreen } from './screens/ResourceScreen';
import { ResourcesScreen } from './screens/ResourcesScreen';

export const libraryFeature = {
  collections: [bookmarkCollection],
  screens: {
    Article: ArticleScreen,
    Bookmarks: BookmarksScreen,
    HabitArticles: HabitArticlesScreen,
    HormoneMap: HormoneMapScreen,
    LibrarySearch: LibrarySearchScreen,
    PathologyEntry: PathologyEntryScreen,
    PathologyGuide: PathologyGuideScreen,
    Resource: ResourceScreen,
    Resources: ResourcesScreen,
  },
} satisfies Feature;
