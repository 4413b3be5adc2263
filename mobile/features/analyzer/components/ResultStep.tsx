import type { ReactElement } from 'react';

import { Screen, TextButton } from '@/components/ui';
import { type PhotoTool, SaveResultButton, type ToolPhoto } from '@/features/photoTools';
import { putRecord } from '@/store';

import { useAnalyses } from '../hooks/useAnalyses';
import { analysisCollection, type Measurement } from '../schema';
import { AnalysisReport } from './AnalysisReport';
import { AnalyzerHeader } from './AnalyzerHeader';

interface ResultStepProps {
  photo: ToolPhoto;
  measurement: Measurement;
  tool: PhotoTool;
}

export function ResultStep({ photo, measurement, tool }: ResultStepProps): ReactElement {
  const { takenAt } = photo.original;
  // A photo from the library can be older than saved results.
  const earlierResults = useAnalyses(tool.person?.id).filter(
    (analysis) => takenAt === null || analysis.takenAt < takenAt,
  );

  return (
    <Screen
      header={<AnalyzerHeader />}
      footer={
        <SaveResultButton
          tool={tool}
          photo={photo}
          buildChange={(fields) => putRecord(analysisCollection, { ...measurement, ...fields })}
        />
      }
    >
      <AnalysisReport
        photoUri={photo.image.uri}
        measurement={measurement}
        earlierResults={earlierResults}
        retakeAction={{ label: 'Retake photo', onPress: tool.chooseSource }}
      />
      <TextButton
        label="Use another photo"
        icon="camera-reverse-outline"
        isDisabled={tool.isBusy}
        onPress={tool.chooseSource}
      />
    </Screen>
  );
}
