import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useContent } from '../queries';

const coverSizes = {
  small: 'h-14 w-14 rounded-field',
  medium: 'h-[84px] w-[84px] rounded-field',
  tile: 'h-28 w-full',
  banner: 'aspect-video w-full rounded-card',
};

interface CoverProps {
  svg: string;
  size: keyof typeof coverSizes;
}

export function Cover({ svg, size }: CoverProps): ReactElement {
  return (
    <View aria-hidden className={`overflow-hidden bg-primary-tint ${coverSizes[size]}`}>
      <View className="absolute inset-0">
        <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      </View>
    </View>
  );
}

function getAspectRatio(svg: string): number {
  const viewBox = /viewBox=["']([^"']+)/.exec(svg)?.[1] ?? '';
  const [, , width, height] = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return width && height ? width / height : 1;
}

/** Draws nothing when no diagram has `diagramId`. The caller supplies the text alternative. */
export function Diagram({ diagramId }: { diagramId: string }): ReactElement | null {
  const svg = useContent()?.diagrams.find(({ id }) => id === diagramId)?.svg;
  if (!svg) return null;
  return (
    <View
      aria-hidden
      className="w-full overflow-hidden rounded-card border border-border"
      style={{ aspectRatio: getAspectRatio(svg) }}
    >
      <SvgXml xml={svg} width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
    </View>
  );
}
