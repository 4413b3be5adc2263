import type { Point, Size } from '@/features/photoTools';
import { listKeys } from '@/lib/options';

import { formatHex } from './cielab';
import { findSampleProblem, type SampleProblem } from './samples';
import type { Samples, SampleTarget } from './schema';

export const targetLabels: Record<SampleTarget, string> = {
  jaw: 'Jaw',
  area: 'Compare',
  white: 'White',
};

/** In the order in which the user samples them. */
export const sampleTargets = listKeys(targetLabels);

export const targetPrompts: Record<SampleTarget, { title: string; hint: string }> = {
  jaw: { title: 'Tap the jaw', hint: 'Pick bare skin, away from shadow and shine.' },
  area: { title: 'Tap any redness or sallowness', hint: 'Optional. It is compared with the jaw.' },
  white: { title: 'Tap something white', hint: 'Optional. It corrects the color of the light.' },
};

/** Where each target lies in a typical portrait, as fractions of its width and height. */
const typicalPositions: Record<SampleTarget, Point> = {
  jaw: { x: 0.38, y: 0.64 },
  area: { x: 0.36, y: 0.55 },
  white: { x: 0.14, y: 0.6 },
};

const problemMessages: Record<SampleProblem, string> = {
  not_skin: 'That doesn’t look like skin. Try another spot.',
  not_white: 'That isn’t white enough. Try paper or a towel.',
  overexposed: 'That white is too bright to read. Try a duller spot.',
};

export function getTypicalPosition(target: SampleTarget, image: Size): Point {
  const { x, y } = typicalPositions[target];
  return { x: x * image.width, y: y * image.height };
}

/** Says what was sampled for `target`, what is wrong with it, or what to sample. */
export function describeSample(samples: Partial<Samples>, target: SampleTarget): string {
  const sample = samples[target];
  if (!sample) return targetPrompts[target].hint;
  const problem = findSampleProblem(samples, target);
  return problem ? problemMessages[problem] : `Sampled ${formatHex(sample.color)}.`;
}
