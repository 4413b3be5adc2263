import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Disclaimer, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { type ArticleSummary, ContentFallback, useCatalog } from '@/features/content';

import { ArticleCard } from '../components/ArticleCards';
import { GlandMap } from '../components/GlandMap';
import { type Gland, glands } from '../glands';

/** An article lists its main gland first, so those mainly about `gland` lead. */
function listGlandArticles(
  articles: readonly ArticleSummary[],
  gland: Gland | null,
): ArticleSummary[] {
  if (!gland) return articles.filter(({ collection }) => collection === 'hormones');
  return articles
    .filter((article) => article.glands.includes(gland))
    .sort((left, right) => left.glands.indexOf(gland) - right.glands.indexOf(gland));
}

export function HormoneMapScreen(): ReactElement {
  const [gland, setGland] = useState<Gland | null>(null);
  const catalog = useCatalog();
  const articles = catalog && listGlandArticles(catalog.articles, gland);

  return (
    <Screen header={<ScreenHeader title="Skin and hormones" />}>
      <GlandMap selectedGland={gland} onSelect={setGland} />
      <SectionHeader
        title={gland ? glands[gland].name : 'All topics'}
        action={gland ? { label: 'Show all', onPress: () => setGland(null) } : undefined}
      />
      <Text color="textMuted" aria-live="polite" className="-mt-2">
        {gland ? glands[gland].description : 'Tap a gland to see how it reaches the skin.'}
      </Text>
      <View className="gap-3">
        {articles?.map((article) => <ArticleCard key={article.id} article={article} />) ?? (
          <ContentFallback isCompact />
        )}
      </View>
      <Disclaimer variant="nonMedical" />
    </Screen>
  );
}
