import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { type ArticleSummary, Cover, useCatalog } from '@/features/content';
import type { ApiSchemas } from '@/lib/api';

interface ArticleCardProps {
  article: ArticleSummary;
  overline?: string;
}

export function ArticleCard({
  article,
  overline = `${article.readingMinutes} min read`,
}: ArticleCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      padding="compact"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <Cover svg={article.coverSvg} size="small" />
      <View className="flex-1 gap-0.5">
        <Text variant="overline">{overline}</Text>
        <Text variant="rowTitle">{article.title}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSubtle" />
    </Card>
  );
}

/** Tiles in two columns. */
export function ArticleGrid({ articles }: { articles: readonly ArticleSummary[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {articles.map(({ id, title, coverSvg, readingMinutes }) => (
        <Card
          key={id}
          padding="none"
          className="grow basis-2/5"
          onPress={() => navigation.navigate('Article', { articleId: id })}
        >
          <Cover svg={coverSvg} size="tile" />
          <View className="grow justify-between gap-1 p-3">
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption">{readingMinutes} min read</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

/** Links to the article that best explains `habit`. Draws nothing when there is none. */
export function HabitArticleCard({ habit }: { habit: ApiSchemas['Habit'] }): ReactElement | null {
  const articles = useCatalog()?.articles.filter(({ habits }) => habits.includes(habit)) ?? [];
  const article =
    articles.find(({ collection, habits }) => collection === 'habits' && habits[0] === habit) ??
    articles[0];
  if (!article) return null;
  return <ArticleCard article={article} overline={`Learn why · ${article.readingMinutes} min`} />;
}
