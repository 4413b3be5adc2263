import type { SkinProfile } from '@/features/profile';
import { listKeys } from '@/lib/options';

import type { Step } from '../schema';
import { answeredProfileSchema } from './answers';

export const pageTexts = {
  concerns: {
    title: 'What should it work on?',
    message: 'Pick any concerns, or none for everyday care.',
  },
  skinType: {
    title: 'Which skin type fits best?',
    message: 'Think of bare skin, an hour after washing.',
  },
  safety: { title: 'Anything to avoid?', message: 'Every step is checked against these answers.' },
  products: {
    title: 'Choose the products',
    message: 'We started with the basics. Tap one to change it, or drag to reorder.',
  },
  frequency: {
    title: 'How often?',
    message: 'Basics suit every day. Start an acid or a retinoid on two days a week.',
  },
};
export type Page = keyof typeof pageTexts;

export function findPageError(
  page: Page,
  profile: SkinProfile,
  steps: readonly Step[],
): string | undefined {
  const findError = (field: keyof SkinProfile): string | undefined =>
    answeredProfileSchema.shape[field].safeParse(profile[field]).error?.issues[0]?.message;
  if (page === 'concerns' || page === 'skinType') return findError(page);
  if (page === 'safety') return findError('contraindications') ?? findError('sensitivities');
  return steps.length === 0 ? 'Add at least one step.' : undefined;
}

/** The safety page is included only while one of its questions is unanswered. */
export function listPages(profile: SkinProfile): Page[] {
  return listKeys(pageTexts).filter(
    (page) => page !== 'safety' || findPageError(page, profile, []),
  );
}
