import type { ReactElement } from 'react';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import { palette } from '@/constants/theme';
import {
  AnnotatedPhoto,
  estimatePixelsPerPoint,
  fitViewport,
  type Point,
} from '@/features/photoTools';

import type { Detection, Measurement, Metric } from '../schema';
import { describeDetections, listDetections, metricLabels } from '../scores';

const ASPECT_RATIO = 1.3;

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function drawDetection(
  { x, y, radius, path }: Detection,
  key: number,
  scale: number,
): ReactElement {
  return path.length > 1 ? (
    <Polyline key={key} points={formatPoints(path)} />
  ) : (
    <Circle key={key} cx={x} cy={y} r={radius + 2 * scale} />
  );
}

interface FaceMapProps {
  uri: string | undefined;
  measurement: Measurement;
  metric: Metric;
}

/** The photo, cropped to the face, with the measured regions and the marks behind one score. */
export function FaceMap({ uri, measurement, metric }: FaceMapProps): ReactElement {
  const { imageWidth: width, imageHeight: height, regions } = measurement;
  const outlinePoints = regions.flatMap(({ outline }) => outline);
  const viewport = fitViewport({ width, height }, outlinePoints, ASPECT_RATIO);
  const scale = estimatePixelsPerPoint(viewport);
  const marks = listDetections(measurement, metric).map((detection, index) =>
    drawDetection(detection, index, scale),
  );

  return (
    <AnnotatedPhoto
      image={{ uri, width, height }}
      viewport={viewport}
      label={`${metricLabels[metric]} face map: ${describeDetections(measurement, metric)}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G
          stroke={palette.white}
          strokeWidth={1.2 * scale}
          strokeDasharray={[3 * scale, 4 * scale]}
        >
          {regions.map(({ name, outline }) => (
            <Polygon key={name} points={formatPoints(outline)} />
          ))}
        </G>
        {/* The dark edge keeps the gold visible on light skin. */}
        <G stroke={palette.ink} strokeOpacity={0.3} strokeWidth={3.2 * scale}>
          {marks}
        </G>
        <G stroke={palette.gold} strokeWidth={1.7 * scale}>
          {marks}
        </G>
      </G>
    </AnnotatedPhoto>
  );
}
