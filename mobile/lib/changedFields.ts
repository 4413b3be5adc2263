import isEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from `initialValues`, so a form patches only those. */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => !isEqual(value, initialValues[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
