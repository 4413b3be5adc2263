import { type ReactElement, useState } from 'react';

import { useEntitlement } from '../hooks/useEntitlement';
import { Paywall } from './Paywall';

/**
 * Shows the paywall in place of a premium screen, however that screen was reached. Once shown, the
 * screen stays even if premium expires, so that unsaved work is not lost.
 */
export function PremiumGate({ children }: { children: ReactElement }): ReactElement {
  const { isPremium } = useEntitlement();
  const [isUnlocked, setIsUnlocked] = useState(isPremium);
  return isUnlocked ? children : <Paywall onUnlocked={() => setIsUnlocked(true)} />;
}
