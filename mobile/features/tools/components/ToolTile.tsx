import type { ReactElement } from 'react';

import { Card, IconContainer, type IconName, Text, type Tone } from '@/components/ui';

interface ToolTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ToolTile({ title, subtitle, icon, tone, onPress }: ToolTileProps): ReactElement {
  return (
    <Card className="flex-1" onPress={onPress}>
      <IconContainer icon={icon} tone={tone} />
      <Text variant="rowTitle" className="mt-2.5">
        {title}
      </Text>
      <Text variant="caption">{subtitle}</Text>
    </Card>
  );
}
