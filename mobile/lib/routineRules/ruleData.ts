import rules from '@data/routine-rules.json';

import type { Contraindication } from '@/constants/skin';

export interface ActiveClass {
  label: string;
  ingredients?: string[];
  groups?: string[];
  mainFunctions?: string[];
  includes?: string[];
  terms: string[];
  actions?: string[];
}

export interface BasicProduct {
  name: string;
  action: string;
  skinTypes?: string[];
  forConcern?: string;
}

/** The part of `data/routine-rules.json` that the app reads. `docs/routines.md` describes it. */
interface RoutineRules {
  classes: Record<string, ActiveClass>;
  contraindications: Record<
    Contraindication,
    { omits: string[]; reason: string; prescribedClass?: string }
  >;
  conflicts: { classes: string[]; reason: string }[];
  sunscreenRequiredBy: string[];
  cleansers: BasicProduct[];
  moisturizers: BasicProduct[];
  sunscreens: BasicProduct[];
  treatments: { actives: string[] }[];
}

export const routineRules: RoutineRules = rules;
