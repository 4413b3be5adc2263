import type { Feature } from '@/lib/feature';

import { EntitlementEffects } from './components/EntitlementEffects';
import { confirmationCollection, purchaseCollection } from './schema';
import { PrivacyScreen, TermsScreen } from './screens/LegalScreens';
import { PaywallScreen } from './screens/PaywallScreen';

export const premiumFeature = {
  collections: [purchaseCollection, confirmationCollection],
  screens: { Paywall: PaywallScreen, Terms: TermsScreen, Privacy: PrivacyScreen },
  Effects: EntitlementEffects,
} satisfies Feature;
