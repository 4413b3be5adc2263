import { createId } from '@/lib/ids';

import type { Step, TimeOfDay } from '../schema';
import { EVERY_DAY } from './weekdays';

export function createStep(time: TimeOfDay, fields: Partial<Step> = {}): Step {
  return {
    id: createId(),
    time,
    product: '',
    action: 'Apply',
    weekdays: EVERY_DAY,
    startDate: null,
    actives: [],
    labelIngredients: [],
    instructions: '',
    reason: '',
    ...fields,
  };
}
