import type { ReactElement } from 'react';

import { Screen, ScreenHeader, Text } from '@/components/ui';
import { ContentFallback, useCatalog } from '@/features/content';

import { ArticleGrid } from '../components/ArticleCards';
import { articleCollectionLabels } from '../libraryItems';

export function HabitArticlesScreen(): ReactElement {
  const articles = useCatalog()?.articles.filter(({ collection }) => collection === 'habits');
  return (
    <Screen header={<ScreenHeader title={articleCollectionLabels.habits} />}>
      <Text color="textMuted">
        Consistency, environment, lifestyle and stress shape your skin, not only products.
      </Text>
      {articles ? <ArticleGrid articles={articles} /> : <ContentFallback />}
    </Screen>
  );
}
