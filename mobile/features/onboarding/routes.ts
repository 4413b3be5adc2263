import type { StackScreenProps } from '@react-navigation/stack';

import type { CareerStage } from '@/features/profile';

export type OnboardingParamList = {
  Welcome: undefined;
  CareerStage: undefined;
  HomeState: { careerStage: CareerStage };
};

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> = StackScreenProps<
  OnboardingParamList,
  Name
>;
