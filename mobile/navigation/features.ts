import { accountFeature } from '@/features/account';
import { analyzerFeature } from '@/features/analyzer';
import { calculatorsFeature } from '@/features/calculators';
import { ceuFeature } from '@/features/ceu';
import { colorFeature } from '@/features/color';
import { contentFeature } from '@/features/content';
import { ingredientsFeature } from '@/features/ingredients';
import { journalFeature } from '@/features/journal';
import { labelsFeature } from '@/features/labels';
import { learnFeature } from '@/features/learn';
import { libraryFeature } from '@/features/library';
import { lifestyleFeature } from '@/features/lifestyle';
import { peopleFeature } from '@/features/people';
import { photosFeature } from '@/features/photos';
import { premiumFeature } from '@/features/premium';
import { profileFeature } from '@/features/profile';
import { routinesFeature } from '@/features/routines';
import { syncFeature } from '@/features/sync';
import { transferFeature } from '@/features/transfer';
import type { Feature } from '@/lib/feature';

export const features: readonly Feature[] = [
  accountFeature,
  analyzerFeature,
  calculatorsFeature,
  ceuFeature,
  colorFeature,
  contentFeature,
  ingredientsFeature,
  journalFeature,
  labelsFeature,
  learnFeature,
  libraryFeature,
  lifestyleFeature,
  peopleFeature,
  photosFeature,
  premiumFeature,
  profileFeature,
  routinesFeature,
  syncFeature,
  transferFeature,
];

export const collections = features.flatMap((feature) => feature.collections ?? []);

// Spread one by one so that TypeScript infers each route's name and parameters.
export const featureScreens = {
  ...accountFeature.screens,
  ...analyzerFeature.screens,
  ...calculatorsFeature.screens,
  ...ceuFeature.screens,
  ...colorFeature.screens,
  ...ingredientsFeature.screens,
  ...journalFeature.screens,
  ...labelsFeature.screens,
  ...learnFeature.screens,
  ...libraryFeature.screens,
  ...lifestyleFeature.screens,
  ...peopleFeature.screens,
  ...premiumFeature.screens,
  ...profileFeature.screens,
  ...routinesFeature.screens,
  ...syncFeature.screens,
  ...transferFeature.screens,
};
