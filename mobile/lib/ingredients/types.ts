/** An entry of `data/ingredients.json`. */
export interface Ingredient {
  inci: string;
  /** For display and search. Unlike `inci` and `aliases`, it is not unique. */
  commonName: string;
  /** Function ids, the main one first. */
  functions: string[];
  /** From 0 to 5, or null when no rating is commonly published. */
  comedogenic: number | null;
  irritant: boolean;
  fragrance: boolean;
  aliases: string[];
  /** Sensitivity group ids. */
  groups: string[];
  description?: string;
}

export interface IngredientFunction {
  id: string;
  label: string;
  description: string;
}

export interface SensitivityGroup {
  id: string;
  label: string;
  description: string;
  /** What people type to mean this group. */
  terms: string[];
}
