import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type SavedReportProps, SavedResultScreen } from '@/features/photoTools';
import { useCommit } from '@/hooks/useCommit';
import { patchRecord } from '@/store';

import { ColorReport } from '../components/ColorReport';
import { type ColorResult, colorResultCollection } from '../schema';

function SavedColorReport({ result, photoUri }: SavedReportProps<ColorResult>): ReactElement {
  const commit = useCommit();
  return (
    <ColorReport
      photoUri={photoUri}
      measurement={result}
      onChangeUndertone={(undertone) =>
        commit(patchRecord(colorResultCollection, result.id, { undertone }))
      }
    />
  );
}

export function ColorResultScreen({
  route,
}: StaticScreenProps<{ resultId: string }>): ReactElement {
  return (
    <SavedResultScreen
      title="Color result"
      collection={colorResultCollection}
      resultId={route.params.resultId}
      Report={SavedColorReport}
    />
  );
}
