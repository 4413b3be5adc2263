import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';

import type { OnboardingParamList } from './routes';
import { CareerStageScreen } from './screens/CareerStageScreen';
import { HomeStateScreen } from './screens/HomeStateScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const Stack = createStackNavigator<OnboardingParamList>();

export function OnboardingFlow(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CareerStage" component={CareerStageScreen} />
      <Stack.Screen name="HomeState" component={HomeStateScreen} />
    </Stack.Navigator>
  );
}
