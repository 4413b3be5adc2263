import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Disclaimer, Screen, ScreenHeader } from '@/components/ui';
import { Cover, Markdown, MissingContentScreen, useContent } from '@/features/content';

import { ArticleCard } from '../components/ArticleCards';
import { BookmarkButton } from '../components/BookmarkButton';
import { ReadingHeader } from '../components/ReadingHeader';
import { articleCollectionLabels } from '../libraryItems';

export function ArticleScreen({ route }: StaticScreenProps<{ articleId: string }>): ReactElement {
  const articles = useContent()?.articles;
  const article = articles?.find(({ id }) => id === route.params.articleId);
  if (!articles || !article) return <MissingContentScreen isUnpublished={articles !== undefined} />;

  const siblings = articles.filter(({ collection }) => collection === article.collection);
  const nextArticle = siblings[siblings.indexOf(article) + 1];
  return (
    <Screen
      key={article.id}
      header={<ScreenHeader trailing={<BookmarkButton kind="article" id={article.id} />} />}
    >
      <Cover svg={article.coverSvg} size="banner" />
      <ReadingHeader
        overline={`${articleCollectionLabels[article.collection]} · ${article.readingMinutes} min`}
        title={article.title}
        summary={article.summary}
      />
      <Markdown source={article.body} />
      {nextArticle && <ArticleCard article={nextArticle} overline="Read next" />}
      <Disclaimer variant="nonMedical" />
    </Screen>
  );
}
