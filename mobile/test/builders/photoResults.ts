import type { Analysis, Measurement } from '@/features/analyzer';
import type { ColorResult } from '@/features/color';

import { buildPhoto } from './people';

function buildRegion(name: string, congestion: number, x: number, y: number) {
  const outline = Array.from({ length: 12 }, (_, index) => ({
    x: Math.round(x + 60 * Math.cos((index * Math.PI) / 6)),
    y: Math.round(y + 45 * Math.sin((index * Math.PI) / 6)),
  }));
  return { name, outline, congestion, photodamage: 27, aging: 18 };
}

/** Coordinates match `e2e/fixtures/one-face.jpg`. */
export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    congestion: 42,
    photodamage: 27,
    aging: 18,
    notes: ['A few small red marks stand out, mostly on the cheeks.'],
    model: 'lamella-skin-1',
    qualityWarnings: [],
    imageWidth: 768,
    imageHeight: 1024,
    regions: [
      buildRegion('forehead', 10, 384, 335),
      buildRegion('right_cheek', 50, 275, 560),
      buildRegion('left_cheek', 45, 493, 560),
      buildRegion('chin', 55, 384, 715),
    ],
    detections: [
      { kind: 'red_mark', region: 'right_cheek', x: 268, y: 552, radius: 6, path: [] },
      { kind: 'red_mark', region: 'chin', x: 402, y: 716, radius: 6, path: [] },
      { kind: 'dark_spot', region: 'left_cheek', x: 512, y: 548, radius: 6, path: [] },
    ],
    retestVariation: { congestion: 8, photodamage: 8, aging: 8 },
    ...overrides,
  };
}

export function buildAnalysis(photoId: string, overrides: Partial<Analysis> = {}): Analysis {
  const createdAt = '2026-09-12T17:00:00.000Z';
  return { ...buildMeasurement(), id: crypto.randomUUID(), photoId, createdAt, ...overrides };
}

/** Returns Maya's photos and their analyses, from overrides by `YYYY-MM-DD` date. */
export function buildAnalysisHistory(overridesByDate: Record<string, Partial<Analysis>>) {
  const pairs = Object.entries(overridesByDate).map(([date, overrides]) => {
    const photo = buildPhoto({ takenAt: `${date}T17:00:00.000Z` });
    return { photo, analysis: buildAnalysis(photo.id, overrides) };
  });
  return {
    photos: pairs.map(({ photo }) => photo),
    analyses: pairs.map(({ analysis }) => analysis),
  };
}

export function buildColorResult(
  photoId: string,
  overrides: Partial<ColorResult> = {},
): ColorResult {
  return {
    id: crypto.randomUUID(),
    photoId,
    createdAt: '2026-09-12T17:00:00.000Z',
    hex: '#C69265',
    undertone: 'warm',
    corrective: 'none',
    imageWidth: 768,
    imageHeight: 1024,
    samples: { jaw: { x: 290, y: 660, color: { lightness: 64.6, a: 14.1, b: 31.7 } } },
    ...overrides,
  };
}
