import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, ListGroup, Text } from '@/components/ui';

import { listDataCounts } from '../dataSummary';
import { useRecordQuery } from '../hooks/useRecordQuery';

interface DataSummaryProps {
  title: string;
  tone?: 'primary' | 'danger';
  /** Listed before the records. */
  leadingItems?: readonly string[];
}

/** Lists everything that the active owner has stored. */
export function DataSummary({
  title,
  tone = 'primary',
  leadingItems = [],
}: DataSummaryProps): ReactElement {
  const counts = useRecordQuery(listDataCounts());
  return (
    <ListGroup title={title}>
      {[...leadingItems, 'Your profile, skin details and progress', ...counts].map((item) => (
        <View key={item} className="flex-row items-center gap-3 py-3">
          <Icon
            name={tone === 'danger' ? 'remove-circle-outline' : 'checkmark-circle-outline'}
            size={20}
            color={tone}
          />
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </ListGroup>
  );
}
