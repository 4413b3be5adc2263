import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen, ScreenHeader, SummaryCard, Text } from '@/components/ui';

import { type LegalDocument, privacyPolicy, termsOfUse } from '../legalTexts';

function LegalScreen({ title, summary, sections }: LegalDocument): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <SummaryCard className="gap-1">
        <Text variant="overline">In short</Text>
        <Text variant="reading">{summary}</Text>
      </SummaryCard>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-2">
          <Text variant="section" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textMuted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen {...termsOfUse} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen {...privacyPolicy} />;
}
