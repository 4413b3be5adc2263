import { NavigationContainer, type StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';

import { useTheme } from '@/components/ui';
import { useStackOptions } from '@/hooks/useStackOptions';

import { features, featureScreens } from './features';
import { MainScreen } from './MainScreen';
import { navigationRef } from './navigationRef';
import { useAccountExitCount } from './useAccountExitCount';
import { useReminderTaps } from './useReminderTaps';

const rootStack = createStackNavigator({
  screens: { Main: MainScreen, ...featureScreens },
});

const RootStack = rootStack.getComponent();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}

function FeatureEffects(): ReactElement {
  useReminderTaps();
  return <>{features.map(({ Effects }, index) => Effects && <Effects key={index} />)}</>;
}

function OwnerNavigator(): ReactElement {
  const { navigationTheme } = useTheme();
  const screenOptions = useStackOptions();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <RootStack screenOptions={screenOptions} />
      {isReady && <FeatureEffects />}
    </NavigationContainer>
  );
}

/** Unmounts every screen when an account leaves, so no form state reaches the next owner. */
export function RootNavigator(): ReactElement {
  return <OwnerNavigator key={useAccountExitCount()} />;
}
