export { PremiumGate } from './components/PremiumGate';
export { SubscriptionSection } from './components/SubscriptionSection';
export { premiumFeature } from './feature';
export { useEntitlement } from './hooks/useEntitlement';
export { isPremiumRequiredError, usePremiumAction } from './hooks/usePremiumAction';
