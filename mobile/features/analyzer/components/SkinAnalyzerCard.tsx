import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, SummaryCard, Text, Touchable } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';

import { FramedFace } from './FramedFace';

const DESCRIPTION = 'Congestion, photodamage and aging markers from one photo';

export function SkinAnalyzerCard(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const badge = isOnline
    ? ({ label: 'Premium', tone: 'accent', icon: 'sparkles' } as const)
    : ({ label: OFFLINE_MESSAGE, icon: 'cloud-offline-outline' } as const);

  return (
    <Touchable
      aria-label={`Skin Analyzer, ${badge.label}. ${DESCRIPTION}`}
      disabled={!isOnline}
      onPress={() => navigation.navigate('SkinAnalyzer')}
    >
      <SummaryCard className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Badge {...badge} />
          <Text variant="subheading" className="mt-1">
            Skin Analyzer
          </Text>
          <Text variant="secondary">{DESCRIPTION}</Text>
        </View>
        <View className={isOnline ? 'opacity-100' : 'opacity-40'}>
          <FramedFace width={92} />
        </View>
      </SummaryCard>
    </Touchable>
  );
}
