import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type SavedReportProps, SavedResultScreen } from '@/features/photoTools';

import { AnalysisReport } from '../components/AnalysisReport';
import { useAnalyses } from '../hooks/useAnalyses';
import { type Analysis, analysisCollection } from '../schema';

function SavedAnalysisReport({
  result,
  photo,
  photoUri,
}: SavedReportProps<Analysis>): ReactElement {
  const earlierResults = useAnalyses(photo.clientId).filter(
    ({ takenAt }) => takenAt < photo.takenAt,
  );
  return (
    <AnalysisReport photoUri={photoUri} measurement={result} earlierResults={earlierResults} />
  );
}

/** A saved result, which needs neither premium nor a connection. */
export function AnalysisScreen({ route }: StaticScreenProps<{ analysisId: string }>): ReactElement {
  return (
    <SavedResultScreen
      title="Skin analysis"
      collection={analysisCollection}
      resultId={route.params.analysisId}
      Report={SavedAnalysisReport}
    />
  );
}
