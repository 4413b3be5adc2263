import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { clampValue } from '@/lib/numbers';

import { calculateHueAngle, calculateTypologyAngle, convertLchToLab, formatHex } from '../cielab';
import { getCorrectedColor } from '../samples';
import type { ColorMeasurement } from '../schema';
import {
  classifyDepth,
  classifyUndertone,
  NEUTRAL_MAX_HUE,
  NEUTRAL_MIN_HUE,
  undertoneLabels,
} from '../skinColor';

const NEUTRAL_BAND_WIDTH = NEUTRAL_MAX_HUE - NEUTRAL_MIN_HUE;
const scaleColors = [
  formatHex(convertLchToLab(70, 26, 20)),
  formatHex(convertLchToLab(70, 44, 78)),
] as const;

/** The neutral band is the middle third of the scale. */
function HueScale({ hueAngle }: { hueAngle: number }): ReactElement {
  const fraction = (1 + (hueAngle - NEUTRAL_MIN_HUE) / NEUTRAL_BAND_WIDTH) / 3;
  return (
    <View aria-hidden className="gap-1">
      <View className="h-5 justify-center">
        <View className="h-2.5 items-center overflow-hidden rounded-full">
          <LinearGradient
            colors={scaleColors}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <View className="h-full w-1/3 border-x-2 border-surface" />
        </View>
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-text bg-surface"
          style={{ left: `${100 * clampValue(fraction, 0.03, 0.97)}%` }}
        />
      </View>
      <View className="flex-row justify-between">
        {Object.values(undertoneLabels).map((label) => (
          <Text key={label} variant="caption">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function UndertoneCard({ measurement }: { measurement: ColorMeasurement }): ReactElement {
  const { hex, undertone, samples } = measurement;
  const color = getCorrectedColor(samples.jaw, samples);
  const hueAngle = calculateHueAngle(color);
  const typologyAngle = calculateTypologyAngle(color);
  const measuredUndertone = classifyUndertone(hueAngle);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-[52px] w-[52px] rounded-field" style={{ backgroundColor: hex }} />
        <View accessible className="flex-1">
          <Text variant="overline">Undertone</Text>
          <Text variant="section">{undertoneLabels[undertone]}</Text>
        </View>
        <Text variant="secondary" selectable>
          {hex}
        </Text>
      </View>
      {undertone !== measuredUndertone && (
        <Text variant="secondary">Set by you. The photo measured {measuredUndertone}.</Text>
      )}
      <HueScale hueAngle={hueAngle} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <Figure label="Depth" value={classifyDepth(typologyAngle)} />
        <Figure label="Depth angle" value={`${typologyAngle.toFixed(1)}°`} />
        <Figure label="Hue angle" value={`${hueAngle.toFixed(1)}°`} />
      </View>
    </Card>
  );
}
