import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Disclaimer,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { SkinAnalyzerCard } from '@/features/analyzer';
import { ME_ID } from '@/features/profile';

import { ToolTile } from '../components/ToolTile';

export function ToolsScreen(): ReactElement {
  const { navigate } = useNavigation();

  return (
    <Screen header={<ScreenHeader variant="tab" title="Tools" />}>
      <SkinAnalyzerCard />
      <View className="flex-row gap-3">
        <ToolTile
          title="Label Scanner"
          subtitle="Decode an INCI list"
          icon="scan-outline"
          tone="primary"
          onPress={() => navigate('LabelScanner')}
        />
        <ToolTile
          title="Ingredient Checker"
          subtitle="Look up any name"
          icon="search-outline"
          tone="info"
          onPress={() => navigate('IngredientChecker')}
        />
      </View>
      <ListGroup>
        <ListRow
          title="Color Theory Analyzer"
          subtitle="Undertone and correctors"
          icon="color-palette-outline"
          tone="tertiary"
          onPress={() => navigate('ColorAnalyzer')}
        />
      </ListGroup>

      <SectionHeader title="Routines and habits" />
      <ListGroup>
        <ListRow
          title="Routine Builder"
          subtitle="Morning and evening steps"
          icon="list-outline"
          onPress={() => navigate('Routines', { personId: ME_ID })}
        />
        <ListRow
          title="Lifestyle Log"
          subtitle="Daily habits and concern checklist"
          icon="checkbox-outline"
          tone="info"
          onPress={() => navigate('LifestyleLog')}
        />
        <ListRow
          title="Insights"
          subtitle="Patterns in your last 14 days"
          icon="stats-chart-outline"
          tone="warning"
          onPress={() => navigate('Insights')}
        />
      </ListGroup>

      <SectionHeader title="Calculators" />
      <ListGroup>
        <ListRow
          title="Skin Degradation"
          subtitle="Sun, sleep, stress and age"
          icon="sunny-outline"
          tone="warning"
          onPress={() => navigate('SkinDegradation')}
        />
        <ListRow
          title="Hydration Need"
          subtitle="Your daily water target"
          icon="water-outline"
          tone="info"
          onPress={() => navigate('HydrationNeed')}
        />
        <ListRow
          title="Cell Turnover"
          subtitle="Your renewal cycle, in days"
          icon="sync-outline"
          onPress={() => navigate('CellTurnover')}
        />
      </ListGroup>
      <Disclaimer />
    </Screen>
  );
}
