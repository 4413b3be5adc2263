import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Disclaimer, Screen, ScreenHeader, SectionHeader, Text } from '@/components/ui';
import { ContentFallback, useCatalog } from '@/features/content';

import { ArticleCard } from '../components/ArticleCards';
import { GlandMap } from '../components/GlandMap';
import { type Gland, glands } from '../glands';

export function HormoneMapScreen(): ReactElement {
  const [gland, setGland] = useState<Gland | null>(null);
  const articles = useCatalog()?.articles.filter(
    (article) => article.collection === 'hormones' && (!gland || article.glands.includes(gland)),
  );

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
