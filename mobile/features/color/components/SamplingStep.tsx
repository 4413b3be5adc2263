import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, Screen, SegmentedControl, Text, TextButton } from '@/components/ui';
import type { Point, Size } from '@/features/photoTools';
import type { ImageFile } from '@/services';

import type { SampleControls } from '../hooks/useSamples';
import { findSampleProblem } from '../samples';
import type { Samples, SampleTarget } from '../schema';
import { describeSample, sampleTargets, targetLabels, targetPrompts } from '../targets';
import { PhotoSampler } from './PhotoSampler';
import { SampleAdjuster } from './SampleAdjuster';

/** The photo cannot scroll, so larger text would leave it too little room. */
const MAX_FONT_SCALE = 1.4;

function describePosition({ x, y }: Point, { width, height }: Size): string {
  return `${Math.round((100 * x) / width)}% from the left, ${Math.round((100 * y) / height)}% from the top`;
}

function getTargetIcon(
  samples: Partial<Samples>,
  target: SampleTarget,
): 'alert-circle' | 'checkmark' | undefined {
  if (!samples[target]) return undefined;
  return findSampleProblem(samples, target) ? 'alert-circle' : 'checkmark';
}

interface SamplingStepProps extends SampleControls {
  header: ReactElement;
  image: ImageFile;
  /** Runs only when the jaw is sampled and no sample has a problem. */
  onDone: () => void;
}

export function SamplingStep({
  header,
  image,
  samples,
  takeSample,
  clearSample,
  onDone,
}: SamplingStepProps): ReactElement {
  const [target, setTarget] = useState(sampleTargets.find((name) => !samples[name]) ?? 'jaw');
  const sample = samples[target];
  const { title } = targetPrompts[target];
  const description = describeSample(samples, target);
  const nextTarget = sampleTargets
    .slice(sampleTargets.indexOf(target) + 1)
    .find((name) => !samples[name]);
  const invalidTarget = samples.jaw
    ? sampleTargets.find((name) => findSampleProblem(samples, name))
    : 'jaw';
  const sampleTarget = (position: Point): void => void takeSample(target, position);

  const announcement = `${sample ? describePosition(sample, image) : title}. ${description}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  const footer = nextTarget ? (
    <Button
      label={sample || target === 'jaw' ? 'Continue' : 'Skip this step'}
      isDisabled={target === 'jaw' && !sample}
      onPress={() => setTarget(nextTarget)}
    />
  ) : (
    <Button
      label="See result"
      isDisabled={invalidTarget === target}
      onPress={invalidTarget ? () => setTarget(invalidTarget) : onDone}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View className="flex-1 gap-3 px-gutter pt-1">
        <SegmentedControl
          label="Sample"
          options={sampleTargets.map((value) => ({
            value,
            label: targetLabels[value],
            icon: getTargetIcon(samples, value),
          }))}
          value={target}
          onChange={setTarget}
        />
        <View className="min-h-11 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="rowTitle" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </Text>
            <Text
              variant="secondary"
              color={findSampleProblem(samples, target) ? 'danger' : undefined}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {description}
            </Text>
          </View>
          {sample && target !== 'jaw' && (
            <TextButton label="Clear" onPress={() => clearSample(target)} />
          )}
        </View>
        <PhotoSampler
          image={image}
          samples={samples}
          activeTarget={target}
          onSample={sampleTarget}
        />
        <SampleAdjuster image={image} target={target} sample={sample} onSample={sampleTarget} />
      </View>
    </Screen>
  );
}
