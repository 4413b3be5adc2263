import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Badge, ListGroup, ListRow } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatTimestamp } from '@/lib/dates';
import { useServices } from '@/services';

import { useEntitlement } from '../hooks/useEntitlement';
import { usePlans } from '../hooks/usePlans';
import { useStoreTransaction } from '../hooks/useStoreTransaction';
import { planLabels } from '../plans';
import { TransactionNotice } from './notices';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function PlanRow(): ReactElement {
  const navigation = useNavigation();
  const { isPremium, planId, premiumExpires } = useEntitlement();
  const plan = usePlans().data?.find(({ id }) => id === planId);
  const expiryDate = premiumExpires && formatTimestamp(premiumExpires);

  if (isPremium) {
    const planName = plan ? `${planLabels[plan.period]} plan` : 'Active';
    return (
      <ListRow
        icon="sparkles"
        tone="accent"
        title="Lamella Premium"
        subtitle={`${planName} through ${expiryDate}`}
      />
    );
  }
  return (
    <ListRow
      icon="sparkles-outline"
      tone="warning"
      title="Free plan"
      subtitle={expiryDate ? `Premium ended ${expiryDate}` : 'See what Premium adds'}
      trailing={<Badge label={expiryDate ? 'Renew' : 'Upgrade'} tone="accent" />}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function SubscriptionSection(): ReactElement {
  const { systemLinks } = useServices();
  const { isPremium, planId } = useEntitlement();
  const { restorePurchases, pendingKind, problem } = useStoreTransaction();
  const openStore = useAsyncAction(() => systemLinks.openUrl(STORE_SUBSCRIPTIONS_URL));

  return (
    <View className="gap-3">
      <ListGroup title="Subscription">
        <PlanRow />
        {isPremium && planId !== null && (
          <ListRow
            icon="card-outline"
            title="Manage subscription"
            subtitle="Change or cancel in the store"
            onPress={openStore.run}
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={pendingKind ? 'Restoring…' : 'Restore purchases'}
          hasChevron={false}
          isDisabled={pendingKind !== null}
          onPress={restorePurchases}
        />
      </ListGroup>
      {problem && <TransactionNotice problem={problem} />}
    </View>
  );
}
