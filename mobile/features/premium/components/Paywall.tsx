import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, Screen, Text, TextButton } from '@/components/ui';
import { useSession } from '@/features/account';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';
import type { Plan } from '@/services';

import { useEntitlement } from '../hooks/useEntitlement';
import { usePlans } from '../hooks/usePlans';
import { useStoreTransaction } from '../hooks/useStoreTransaction';
import { formatPrice } from '../plans';
import { LapsedNotice, TransactionNotice } from './notices';
import { PaywallHero } from './PaywallHero';
import { PlanOptions } from './PlanOptions';
import { PlansFallback } from './PlansFallback';

interface PaywallProps {
  /** Runs once the user has premium, whether by purchase, restore or signing in. */
  onUnlocked: () => void;
}

function formatSubscribeLabel({ price, currency, period }: Plan): string {
  return `Subscribe for ${formatPrice(price, currency)} a ${period}`;
}

export function Paywall({ onUnlocked }: PaywallProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const { isPremium } = useEntitlement();
  const plansQuery = usePlans();
  const { purchasePlan, restorePurchases, pendingKind, problem } = useStoreTransaction();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  const isUnlocked = isPremium && pendingKind === null;
  useEffect(() => {
    if (isUnlocked) onUnlocked();
  }, [isUnlocked, onUnlocked]);

  const footer = (
    <>
      {problem && <TransactionNotice problem={problem} />}
      {selectedPlan && (
        <>
          <Text variant="caption" className="text-center">
            Renews each {selectedPlan.period} until you cancel.
          </Text>
          <Button
            label={isOnline ? formatSubscribeLabel(selectedPlan) : OFFLINE_MESSAGE}
            variant="accent"
            isLoading={pendingKind === 'purchase' || isUnlocked}
            isDisabled={!isOnline}
            onPress={() => purchasePlan(selectedPlan.id)}
          />
        </>
      )}
      <View className="-my-1 flex-row flex-wrap justify-center gap-x-5">
        <TextButton
          label={pendingKind === 'restore' ? 'Restoring…' : 'Restore purchases'}
          isDisabled={pendingKind !== null}
          onPress={restorePurchases}
        />
        <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );

  return (
    <Screen isFullBleed footer={footer} scrollViewProps={{ bounces: false }}>
      <PaywallHero />
      <View className="gap-3 px-gutter pt-2">
        <LapsedNotice />
        {selectedPlan ? (
          <PlanOptions plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
        ) : (
          <PlansFallback query={plansQuery} />
        )}
        <Text variant="secondary" className="text-center">
          Everything else in Lamella stays free.
        </Text>
        {!isSignedIn && (
          <TextButton
            label="Already have Premium? Sign in"
            className="-mt-3"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </View>
    </Screen>
  );
}
