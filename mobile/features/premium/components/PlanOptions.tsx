import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, OptionCard } from '@/components/ui';
import type { Plan } from '@/services';

import { calculateMonthlyPrice, calculateSavingPercent, formatPrice, planLabels } from '../plans';

interface PlanOptionsProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
}

export function PlanOptions({ plans, selectedPlan, onSelect }: PlanOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3 pt-2">
      {plans.map((plan) => {
        const savingPercent = calculateSavingPercent(plan, plans);
        const monthlyPrice = formatPrice(calculateMonthlyPrice(plan), plan.currency);
        return (
          <View key={plan.id}>
            <OptionCard
              title={planLabels[plan.period]}
              subtitle={plan.period === 'year' ? `${monthlyPrice} a month` : 'Cancel any time'}
              value={formatPrice(plan.price, plan.currency)}
              isSelected={plan === selectedPlan}
              onPress={() => onSelect(plan.id)}
            />
            {savingPercent > 0 && (
              <View className="pointer-events-none absolute -top-2.5 right-4">
                <Badge label={`Save ${savingPercent}%`} tone="accent" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
