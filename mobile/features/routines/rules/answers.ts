import { z } from 'zod';

import { concernLabels, contraindicationLabels, skinTypeLabels } from '@/constants/skin';
import { listKeys } from '@/lib/options';

/** A skin profile with no unanswered question, which building and generating both require. */
export const answeredProfileSchema = z.object({
  skinType: z.enum(listKeys(skinTypeLabels), 'Choose a skin type.'),
  concerns: z.array(z.enum(listKeys(concernLabels))),
  sensitivities: z.array(z.string(), 'Add a sensitivity or choose “None known”.'),
  contraindications: z.array(
    z.enum(listKeys(contraindicationLabels)),
    'Check a contraindication or “None of these”.',
  ),
});
