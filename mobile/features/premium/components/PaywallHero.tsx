import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoMark, Waves } from '@/components/illustrations';
import { Icon, IconButton, type IconName, InverseSurface, Text, useTheme } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useProfile } from '@/features/profile';

interface BenefitProps {
  icon: IconName;
  title: string;
  description: string;
}

function Benefit({ icon, title, description }: BenefitProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-field bg-primary-tint">
        <Icon name={icon} size={21} color="accent" />
      </View>
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
    </View>
  );
}

export function PaywallHero(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const routineSubject = useProfile().path === 'personal' ? 'your skin' : 'each client';

  return (
    <InverseSurface className="grow">
      {isFocused && <StatusBar style="light" />}
      <View className="grow px-6" style={{ paddingTop: insets.top }}>
        <View className="-mr-2 flex-row items-center justify-between pt-2">
          <LogoMark />
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
        <View className="grow justify-center gap-4 py-2">
          <Text variant="title" role="heading">
            Lamella Premium
          </Text>
          <Benefit
            icon="scan-outline"
            title="Skin Analyzer"
            description="Three scores on a face map"
          />
          <Benefit
            icon="sparkles-outline"
            title="Clinical routines"
            description={`A full draft for ${routineSubject}`}
          />
        </View>
      </View>
      <Waves
        height={56}
        colors={[palette.green, palette.sage, colors.background]}
        className="-mb-px"
      />
    </InverseSurface>
  );
}
