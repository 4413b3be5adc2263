/** `Object.keys`, typed for a constant table of labels. */
export function listKeys<Key extends string>(labels: Readonly<Record<Key, unknown>>): Key[] {
  return Object.keys(labels) as Key[];
}

export function buildOptions<Key extends string>(
  labels: Readonly<Record<Key, string>>,
): { value: Key; label: string }[] {
  return listKeys(labels).map((value) => ({ value, label: labels[value] }));
}
