import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type IconName, ListGroup, ListRow } from '@/components/ui';
import { ME_ID, useProfile } from '@/features/profile';

interface Tool {
  name: string;
  icon: IconName;
  route: keyof ReactNavigation.RootParamList;
  params?: object;
  isProfessionalOnly?: boolean;
}

const tools: Partial<Record<string, Tool>> = {
  'skin-analyzer': { name: 'Skin Analyzer', icon: 'sparkles-outline', route: 'SkinAnalyzer' },
  'label-scanner': { name: 'Label Scanner', icon: 'scan-outline', route: 'LabelScanner' },
  'ingredient-checker': {
    name: 'Ingredient Checker',
    icon: 'search-outline',
    route: 'IngredientChecker',
  },
  'color-analyzer': {
    name: 'Color Theory Analyzer',
    icon: 'color-palette-outline',
    route: 'ColorAnalyzer',
  },
  'skin-degradation': { name: 'Skin Degradation', icon: 'sunny-outline', route: 'SkinDegradation' },
  'hydration-need': { name: 'Hydration Need', icon: 'water-outline', route: 'HydrationNeed' },
  'cell-turnover': { name: 'Cell Turnover', icon: 'sync-outline', route: 'CellTurnover' },
  routines: {
    name: 'Routines',
    icon: 'list-outline',
    route: 'Routines',
    params: { personId: ME_ID },
  },
  'lifestyle-log': { name: 'Lifestyle Log', icon: 'moon-outline', route: 'LifestyleLog' },
  journal: {
    name: 'Journal',
    icon: 'images-outline',
    route: 'Main',
    params: { screen: 'Journal' },
  },
  'ceu-tracker': {
    name: 'CEU Tracker',
    icon: 'ribbon-outline',
    route: 'CeuTracker',
    isProfessionalOnly: true,
  },
  'pathology-guide': { name: 'Pathology guide', icon: 'library-outline', route: 'PathologyGuide' },
  'hormone-map': { name: 'Skin and hormones', icon: 'pulse-outline', route: 'HormoneMap' },
  resources: { name: 'Printable resources', icon: 'print-outline', route: 'Resources' },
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
        subtitle={tool.name}
        onPress={() => navigation.dispatch(action)}
      />
    </ListGroup>
  );
}
