import { type ReactElement, useState } from 'react';

import { IconButton, Screen, ScreenHeader } from '@/components/ui';
import { type PhotoTool, SaveResultButton, type ToolPhoto } from '@/features/photoTools';
import { putRecord } from '@/store';

import { useSamples } from '../hooks/useSamples';
import { measureColor } from '../samples';
import { colorResultCollection } from '../schema';
import type { Undertone } from '../skinColor';
import { ColorReport } from './ColorReport';
import { SamplingStep } from './SamplingStep';

export const SCREEN_TITLE = 'Color Theory';

interface ColorStepsProps {
  photo: ToolPhoto;
  tool: PhotoTool;
}

/** Sampling and the result, for one photo. */
export function ColorSteps({ photo, tool }: ColorStepsProps): ReactElement {
  const { image } = photo;
  const sampleControls = useSamples(image);
  const [isSampling, setIsSampling] = useState(true);
  const [undertoneOverride, setUndertoneOverride] = useState<Undertone>();
  const { jaw, ...optionalSamples } = sampleControls.samples;
  const resumeSampling = (): void => setIsSampling(true);

  const header = (
    <ScreenHeader
      title={SCREEN_TITLE}
      onBack={isSampling ? undefined : resumeSampling}
      trailing={
        <IconButton
          icon="refresh-outline"
          label="Use another photo"
          isDisabled={tool.isBusy}
          onPress={tool.chooseSource}
        />
      }
    />
  );
  if (isSampling || !jaw) {
    return (
      <SamplingStep
        {...sampleControls}
        header={header}
        image={image}
        onDone={() => setIsSampling(false)}
      />
    );
  }

  const measured = measureColor({ jaw, ...optionalSamples }, image);
  const measurement = { ...measured, undertone: undertoneOverride ?? measured.undertone };
  return (
    <Screen
      header={header}
      footer={
        <SaveResultButton
          tool={tool}
          photo={photo}
          buildChange={(fields) => putRecord(colorResultCollection, { ...measurement, ...fields })}
        />
      }
    >
      <ColorReport
        photoUri={image.uri}
        measurement={measurement}
        onChangeUndertone={setUndertoneOverride}
        adjustAction={{ label: 'Adjust samples', onPress: resumeSampling }}
      />
    </Screen>
  );
}
