import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, ListRow } from '@/components/ui';
import { getFirstName } from '@/features/people';
import { formatTimestamp } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { checkEntries, isMatch } from '../checkEntries';
import { usePersonOrMe } from '../hooks/usePersonOrMe';
import type { LabelScan } from '../schema';

interface ScanRowProps {
  scan: LabelScan;
  /** Defaults to the person the scan was saved for. */
  personId?: string;
}

export function ScanRow({ scan, personId = scan.personId }: ScanRowProps): ReactElement {
  const navigation = useNavigation();
  const person = usePersonOrMe(personId);
  const matchCount = checkEntries(scan.ingredients, person?.sensitivities ?? []).filter(
    isMatch,
  ).length;

  return (
    <ListRow
      title={scan.productName}
      subtitle={`${formatCount(scan.ingredients.length, 'ingredient')} · ${formatTimestamp(scan.createdAt)}`}
      icon="document-text-outline"
      onPress={() => navigation.navigate('SavedScan', { scanId: scan.id, personId })}
    >
      {person && matchCount > 0 && (
        <View className="mt-1.5">
          <Badge
            tone="danger"
            label={`${formatCount(matchCount, 'match', 'matches')} for ${person.isMe ? 'you' : getFirstName(person.name)}`}
          />
        </View>
      )}
    </ListRow>
  );
}
