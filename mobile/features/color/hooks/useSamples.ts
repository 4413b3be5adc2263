import { useRef, useState } from 'react';

import { useToast } from '@/components/ui';
import type { Point } from '@/features/photoTools';
import { clampValue } from '@/lib/numbers';
import { type ImageFile, useServices } from '@/services';

import { calculateMedianColor, getPatchRectangle } from '../patch';
import type { Samples, SampleTarget } from '../schema';

export interface SampleControls {
  samples: Partial<Samples>;
  /** `position` is in image pixels, and is clamped to the image. */
  takeSample(target: SampleTarget, position: Point): Promise<void>;
  clearSample(target: SampleTarget): void;
}

export function useSamples(image: ImageFile): SampleControls {
  const { crashReporter, haptics, imageEditor } = useServices();
  const showToast = useToast();
  const [samples, setSamples] = useState<Partial<Samples>>({});
  // Reads can finish out of order, and only the latest request for a target may change it.
  const requestIdsRef = useRef({ jaw: 0, area: 0, white: 0 });

  async function takeSample(target: SampleTarget, position: Point): Promise<void> {
    const requestId = ++requestIdsRef.current[target];
    const x = Math.round(clampValue(position.x, 0, image.width));
    const y = Math.round(clampValue(position.y, 0, image.height));
    try {
      const pixels = await imageEditor.readPixels(image.uri, getPatchRectangle({ x, y }, image));
      if (requestId !== requestIdsRef.current[target]) return;
      const color = calculateMedianColor(pixels);
      haptics.signalSelection();
      setSamples((current) => ({ ...current, [target]: { x, y, color } }));
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: 'That spot couldn’t be read. Try again.', tone: 'danger' });
    }
  }

  function clearSample(target: SampleTarget): void {
    requestIdsRef.current[target]++;
    setSamples((current) => ({ ...current, [target]: undefined }));
  }

  return { samples, takeSample, clearSample };
}
