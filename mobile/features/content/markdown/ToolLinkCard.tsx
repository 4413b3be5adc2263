import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type IconName, ListGroup, ListRow } from '@/components/ui';
import { ME_ID, useProfile } from '@/features/profile';

interface Tool {
  icon: IconName;
  route: keyof ReactNavigation.RootParamList;
  params?: object;
  isProfessionalOnly?: boolean;
}

const tools: Partial<Record<string, Tool>> = {
  'skin-analyzer': { icon: 'sparkles-outline', route: 'SkinAnalyzer' },
  'label-scanner': { icon: 'scan-outline', route: 'LabelScanner' },
  'ingredient-checker': { icon: 'search-outline', route: 'IngredientChecker' },
  'color-analyzer': { icon: 'color-palette-outline', route: 'ColorAnalyzer' },
  'skin-degradation': { icon: 'sunny-outline', route: 'SkinDegradation' },
  'hydration-need': { icon: 'water-outline', route: 'HydrationNeed' },
  'cell-turnover': { icon: 'sync-outline', route: 'CellTurnover' },
  routines: { icon: 'list-outline', route: 'Routines', params: { personId: ME_ID } },
  'lifestyle-log': { icon: 'moon-outline', route: 'LifestyleLog' },
  journal: { icon: 'images-outline', route: 'Main', params: { screen: 'Journal' } },
  'ceu-tracker': { icon: 'ribbon-outline', route: 'CeuTracker', isProfessionalOnly: true },
  'pathology-guide': { icon: 'library-outline', route: 'PathologyGuide' },
  'hormone-map': { icon: 'pulse-outline', route: 'HormoneMap' },
  resources: { icon: 'print-outline', route: 'Resources' },
};

interface ToolLinkCardProps {
  toolId: string;
  text: string;
}

/** Draws nothing for a tool that this version of the app, or the user's path, does not have. */
export function ToolLinkCard({ toolId, text }: ToolLinkCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { path } = useProfile();
  const tool = tools[toolId];
  if (!tool || (tool.isProfessionalOnly && path === 'personal')) return null;

  const action = CommonActions.navigate(tool.route, tool.params, { pop: tool.route === 'Main' });
  return (
    <ListGroup>
      <ListRow
        icon={tool.icon}
        tone="info"
        title={text}
        subtitle="Put it into practice"
        onPress={() => navigation.dispatch(action)}
      />
    </ListGroup>
  );
}
