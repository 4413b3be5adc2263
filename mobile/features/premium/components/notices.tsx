import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui';
import { formatTimestamp } from '@/lib/dates';
import { useAppSelector } from '@/store';

import { useEntitlement, useIsUnexpired } from '../hooks/useEntitlement';
import type { TransactionProblem } from '../hooks/useStoreTransaction';
import { selectPurchase } from '../selectors';

const problemNotices: Record<TransactionProblem, ComponentProps<typeof Notice>> = {
  cancelled: { tone: 'neutral', title: 'Purchase canceled', message: 'You weren’t charged.' },
  purchase_failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again. If you were charged, restore purchases.',
  },
  restore_failed: {
    tone: 'danger',
    title: 'The store didn’t answer',
    message: 'Check your connection and try again.',
  },
  nothing_to_restore: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'This store account has no active Lamella plan.',
  },
  receipt_refused: {
    tone: 'danger',
    title: 'We couldn’t confirm that purchase',
    message: 'Restore purchases again later, or ask the store for a refund.',
  },
};

export function TransactionNotice({ problem }: { problem: TransactionProblem }): ReactElement {
  return (
    <View aria-live="polite">
      <Notice {...problemNotices[problem]} />
    </View>
  );
}

/** Explains why someone who had premium no longer has it. */
export function LapsedNotice(): ReactElement | null {
  const { isPremium, premiumExpires } = useEntitlement();
  const hasActivePurchase = useIsUnexpired(useAppSelector(selectPurchase)?.expiresAt);

  if (isPremium) return null;
  if (hasActivePurchase) {
    return (
      <Notice
        tone="warning"
        title="Your plan isn’t on this account"
        message="A plan serves one Lamella account at a time. Restore purchases to move it here."
      />
    );
  }
  if (premiumExpires === null) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`Premium ended ${formatTimestamp(premiumExpires)}`}
      message="Everything you saved is still here."
    />
  );
}
