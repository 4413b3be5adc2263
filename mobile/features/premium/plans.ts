import type { Plan } from '@/services';

const MONTHS_PER_YEAR = 12;

export const planLabels: Record<Plan['period'], string> = { year: 'Yearly', month: 'Monthly' };

export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount);
}

export function calculateMonthlyPrice({ period, price }: Plan): number {
  return period === 'year' ? price / MONTHS_PER_YEAR : price;
}

/** Compares `plan` with paying monthly. Rounds down, so that the saving is never overstated. */
export function calculateSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (!monthlyPlan) return 0;
  return Math.max(0, Math.floor(100 - (100 * calculateMonthlyPrice(plan)) / monthlyPlan.price));
}

export function sortByMonthlyPrice(plans: readonly Plan[]): Plan[] {
  return [...plans].sort((a, b) => calculateMonthlyPrice(a) - calculateMonthlyPrice(b));
}
