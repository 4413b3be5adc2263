import { useState } from 'react';

import { useCommit } from '@/hooks/useCommit';
import { putRecord, useRecord } from '@/store';

import { KG_PER_POUND } from './rules/hydration';
import { type CalculatorInputs, calculatorInputsCollection } from './schema';

export const AGE_RANGE = { min: 13, max: 110 };

const DEFAULT_INPUTS: CalculatorInputs = {
  id: 'me',
  age: 35,
  isSmoker: false,
  weightKg: 150 * KG_PER_POUND,
  unitSystem: 'us',
};

/** Like `useState`, with the values remembered for the next visit. */
export function useCalculatorInputs(): [
  CalculatorInputs,
  (fields: Partial<CalculatorInputs>) => void,
] {
  const commit = useCommit();
  const storedInputs = useRecord(calculatorInputsCollection, DEFAULT_INPUTS.id);
  const [inputs, setInputs] = useState(storedInputs ?? DEFAULT_INPUTS);

  function updateInputs(fields: Partial<CalculatorInputs>): void {
    const nextInputs = { ...inputs, ...fields };
    setInputs(nextInputs);
    void commit(putRecord(calculatorInputsCollection, nextInputs));
  }

  return [inputs, updateInputs];
}
