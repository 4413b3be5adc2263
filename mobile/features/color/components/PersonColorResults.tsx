import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { ResultList, usePhotoResults } from '@/features/photoTools';

import { type ColorResult, colorResultCollection } from '../schema';
import { undertoneLabels } from '../skinColor';

function summarizeResult({ undertone, corrective }: ColorResult): string {
  const label = undertoneLabels[undertone];
  return corrective === 'none' ? `${label} undertone` : `${label} · ${corrective} corrector`;
}

/** Draws nothing for a person without a saved color result. */
export function PersonColorResults({ personId }: { personId: string }): ReactElement | null {
  const navigation = useNavigation();
  const results = usePhotoResults(colorResultCollection, personId);
  if (results.length === 0) return null;

  return (
    <View className="gap-4">
      <SectionHeader
        title="Color results"
        action={{
          label: 'Sample a photo',
          onPress: () => navigation.navigate('ColorAnalyzer', { personId }),
        }}
      />
      <ResultList
        results={results}
        getRowProps={(result) => ({
          subtitle: summarizeResult(result),
          trailing: (
            <View className="h-7 w-7 rounded-full" style={{ backgroundColor: result.hex }} />
          ),
          hasChevron: true,
          onPress: () => navigation.navigate('ColorResult', { resultId: result.id }),
        })}
      />
    </View>
  );
}
