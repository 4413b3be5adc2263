import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Action, Card, Disclaimer, Notice, SegmentedControl, Text } from '@/components/ui';
import { AnnotatedPhoto, estimatePixelsPerPoint, fitViewport } from '@/features/photoTools';
import { buildOptions } from '@/lib/options';

import type { ColorMeasurement } from '../schema';
import { type Undertone, undertoneLabels } from '../skinColor';
import { sampleTargets } from '../targets';
import { CorrectiveCard } from './CorrectiveCard';
import { SampleMarkers } from './SampleMarkers';
import { UndertoneCard } from './UndertoneCard';

const ASPECT_RATIO = 1.5;
/** The crop includes this share of the photo's height above the jaw, where the face is. */
const FACE_HEIGHT_FRACTION = 0.3;

interface ColorReportProps {
  photoUri: string | undefined;
  measurement: ColorMeasurement;
  onChangeUndertone: (undertone: Undertone) => void;
  /** Returns to sampling. A saved result has none. */
  adjustAction?: Action;
}

function SampledPhoto({ photoUri, measurement }: ColorReportProps): ReactElement {
  const { imageWidth: width, imageHeight: height, samples } = measurement;
  const faceTop = Math.max(0, samples.jaw.y - FACE_HEIGHT_FRACTION * height);
  const points = [
    ...sampleTargets.flatMap((target) => samples[target] ?? []),
    ...[0, width].map((x) => ({ x, y: faceTop })),
  ];
  const viewport = fitViewport({ width, height }, points, ASPECT_RATIO);
  return (
    <AnnotatedPhoto
      image={{ uri: photoUri, width, height }}
      viewport={viewport}
      label="Photo with the sampled spots"
    >
      <SampleMarkers samples={samples} scale={estimatePixelsPerPoint(viewport)} />
    </AnnotatedPhoto>
  );
}

export function ColorReport(props: ColorReportProps): ReactElement {
  const { measurement, onChangeUndertone, adjustAction } = props;
  const hasWhiteReference = measurement.samples.white !== undefined;
  return (
    <View className="gap-3">
      <SampledPhoto {...props} />
      <UndertoneCard measurement={measurement} />
      <CorrectiveCard measurement={measurement} />
      <Notice
        tone={hasWhiteReference ? 'primary' : 'warning'}
        icon="sunny-outline"
        message={
          hasWhiteReference
            ? 'Colors are corrected for the light, using the white you sampled.'
            : 'No white was sampled, so the light may have shifted the undertone.'
        }
        action={adjustAction}
      />
      <Card className="gap-3">
        <View>
          <Text variant="rowTitle">Looks different in person?</Text>
          <Text variant="secondary">Trust your eye in daylight, and set it here.</Text>
        </View>
        <SegmentedControl
          label="Undertone"
          options={buildOptions(undertoneLabels)}
          value={measurement.undertone}
          onChange={onChangeUndertone}
        />
      </Card>
      <Disclaimer variant="nonMedical" />
    </View>
  );
}
