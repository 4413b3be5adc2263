import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, SectionHeader } from '@/components/ui';

import { useLabelScans } from '../hooks/useLabelScans';
import { ScanRow } from './ScanRow';

const RECENT_SCAN_COUNT = 3;

export function RecentScans({ personId }: { personId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const scans = useLabelScans();
  if (scans.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Recent scans"
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('SavedScans', { personId }),
        }}
      />
      <ListGroup>
        {scans.slice(0, RECENT_SCAN_COUNT).map((scan) => (
          <ScanRow key={scan.id} scan={scan} personId={personId} />
        ))}
      </ListGroup>
    </>
  );
}
