import type { Billing } from '@/services';
import { unavailableBilling } from '@/services/billing';

export function createDevBilling(): Billing {
  return unavailableBilling;
}
