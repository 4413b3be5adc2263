import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OnboardingFlow } from '@/features/onboarding';
import { useHasProfile } from '@/features/profile';

import type { TabParamList } from './TabBar';
import { Tabs } from './Tabs';

type MainScreenProps = StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>;

/** The bottom of the stack, so sign-in and import can open above both onboarding and the tabs. */
export function MainScreen(_props: MainScreenProps): ReactElement {
  return useHasProfile() ? <Tabs /> : <OnboardingFlow />;
}
