import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoMark, Waves } from '@/components/illustrations';
import { Button, InverseSurface, Text, useTheme } from '@/components/ui';
import { palette } from '@/constants/theme';

const SHORT_SCREEN_HEIGHT = 720;

export function WelcomeHero({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View className="grow">
      {isFocused && <StatusBar style="light" />}
      <InverseSurface className="grow justify-between">
        <View className="gap-2 px-gutter pb-2" style={{ paddingTop: insets.top + 12 }}>
          <View className="flex-row items-center gap-2">
            <LogoMark />
            <Text variant="subheading" className="flex-1">
              Lamella
            </Text>
            <Button label="Sign in" variant="tinted" size="small" onPress={onSignIn} />
          </View>
          <Text
            variant={isShortScreen ? 'title' : 'display'}
            role="heading"
            className={isShortScreen ? '' : 'mt-6'}
          >
            Know skin,{'\n'}layer by layer.
          </Text>
          <Text color="textMuted" className="max-w-[300px]">
            Hormones, botanicals and cell biology, made practical.
          </Text>
        </View>
        <Waves
          height={isShortScreen ? 64 : 170}
          colors={[palette.forest, palette.green, palette.sage, palette.peach, colors.background]}
        />
      </InverseSurface>
      {/* Covers the hairline of the dark surface that rounding leaves under the last wave. */}
      <View className="-mt-px h-0.5 bg-background" />
    </View>
  );
}
