export { OnboardingFlow } from './OnboardingFlow';
