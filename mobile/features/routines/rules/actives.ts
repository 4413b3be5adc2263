import { findIngredient, matchIngredient, matchText, resolveSensitivity } from '@/lib/ingredients';
import {
  addIncludingClasses,
  classifyAction,
  classifyActive,
  classifyLabelEntry,
  classifyText,
  normalizeName,
  routineRules,
} from '@/lib/routineRules';

import type { Step } from '../schema';

const MAX_NAME_WORD_COUNT = 3;

export interface ClassifiedStep extends Step {
  /** From the step's action, product name and actives. */
  classes: ReadonlySet<string>;
  /** `classes`, plus those of the rest of its label. */
  labelClasses: ReadonlySet<string>;
}

export function classifyStep(step: Step): ClassifiedStep {
  const classIds = [
    ...classifyAction(step.action),
    ...classifyText(step.product),
    ...step.actives.flatMap(classifyActive),
  ];
  return {
    ...step,
    classes: addIncludingClasses(classIds),
    labelClasses: addIncludingClasses([
      ...classIds,
      ...step.labelIngredients.flatMap(classifyLabelEntry),
    ]),
  };
}

export function isPrescription(step: ClassifiedStep): boolean {
  return step.labelClasses.has('prescription');
}

/** Returns the entries of a label that a safety rule names, or that lead one of the treatments. */
export function pickLabelActives(labelIngredients: readonly string[]): string[] {
  return labelIngredients.filter(
    (name) =>
      classifyLabelEntry(name).length > 0 ||
      routineRules.treatments.some(({ actives }) => actives[0] === name),
  );
}

/** Splits "shea butter night balm" into "shea butter", a library name, and "night balm". */
function splitAtLibraryNames(words: readonly string[]): string[] {
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    for (let start = 0; start + wordCount <= words.length; start += 1) {
      const name = words.slice(start, start + wordCount).join(' ');
      if (!findIngredient(name)) continue;
      return [
        name,
        ...[words.slice(0, start), words.slice(start + wordCount)].flatMap(splitAtLibraryNames),
      ];
    }
  }
  return words.length > 0 ? [words.join(' ')] : [];
}

/** Each split searches the library many times, and the checks run on every edit. */
const productNamePartsCache = new Map<string, string[]>();

function splitProductName(product: string): string[] {
  const parts =
    productNamePartsCache.get(product) ??
    splitAtLibraryNames(normalizeName(product).split(' ').filter(Boolean));
  productNamePartsCache.set(product, parts);
  return parts;
}

/** Returns the first active, label entry or part of the product name that `sensitivity` covers. */
export function findSensitivityMatch(step: Step, sensitivity: string): string | undefined {
  const isTextOnly = resolveSensitivity(sensitivity).kind === 'text';
  return [...step.actives, ...step.labelIngredients, ...splitProductName(step.product)].find(
    (name) => {
      const ingredient = isTextOnly ? undefined : findIngredient(name);
      const matches = ingredient
        ? matchIngredient(ingredient, [sensitivity])
        : matchText(name, [sensitivity]);
      return matches.length > 0;
    },
  );
}
