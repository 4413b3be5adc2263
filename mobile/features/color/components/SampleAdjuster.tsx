import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, IconButton } from '@/components/ui';
import type { Point } from '@/features/photoTools';
import type { ImageFile } from '@/services';

import { PATCH_SIDE } from '../patch';
import type { Sample, SampleTarget } from '../schema';
import { getTypicalPosition } from '../targets';
import { Magnifier } from './Magnifier';

const directions = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

interface SampleAdjusterProps {
  image: ImageFile;
  target: SampleTarget;
  sample: Sample | undefined;
  onSample: (position: Point) => void;
}

/**
 * Magnifies the sample and moves it by one patch. Without a sample, any arrow takes one at the
 * target's typical position, so the tool works with a screen reader or a switch.
 */
export function SampleAdjuster({
  image,
  target,
  sample,
  onSample,
}: SampleAdjusterProps): ReactElement {
  function moveSample({ x, y }: Point): void {
    onSample(
      sample
        ? { x: sample.x + x * PATCH_SIDE, y: sample.y + y * PATCH_SIDE }
        : getTypicalPosition(target, image),
    );
  }

  return (
    <Card padding="none" className="flex-row items-center justify-between py-2 pl-2 pr-3">
      {sample ? (
        <Magnifier image={image} center={sample} diameter={56} />
      ) : (
        <View className="h-14 w-14 items-center justify-center rounded-full border border-dashed border-text-subtle">
          <Icon name="eyedrop-outline" color="textSubtle" />
        </View>
      )}
      {directions.map((direction) => (
        <IconButton
          key={direction.name}
          icon={direction.icon}
          label={`Move sample ${direction.name}`}
          onPress={() => moveSample(direction)}
        />
      ))}
    </Card>
  );
}
