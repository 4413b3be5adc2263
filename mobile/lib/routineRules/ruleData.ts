import rules from '@data/routine-rules.json';

import type { Concern, Contraindication } from '@/constants/skin';

export interface ActiveClass {
  label: string;
  ingredients?: string[];
  groups?: string[];
  mainFunctions?: string[];
  includes?: string[];
  terms: string[];
  actions?: string[];
}

export interface Product {
  name: string;
  action: string;
  actives: string[];
  reason: string;
  instructions: string;
  skinTypes?: string[];
  forConcern?: string;
  avoidWith?: string[];
}

export interface Treatment extends Product {
  benefits: Partial<Record<Concern, number>>;
  times: string[];
  weekdays?: number[];
  isStrong?: boolean;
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
  cleansers: Product[];
  moisturizers: Product[];
  sunscreens: Product[];
  treatments: Treatment[];
}

export const routineRules: RoutineRules = rules;
