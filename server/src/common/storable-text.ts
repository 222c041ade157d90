/** PostgreSQL refuses NUL in text and unpaired surrogates in jsonb. */
export function isStorableText(text: string): boolean {
  return !/[\0\p{Surrogate}]/u.test(text);
}

/** Returns the property path of the first string in `value` that is not storable, or undefined when all are. */
export function findUnstorablePath(value: unknown, path: string[] = []): string[] | undefined {
  if (typeof value === 'string') return isStorableText(value) ? undefined : path;
  if (typeof value !== 'object' || value === null) return undefined;
  return Object.entries(value)
    .map(([key, child]) => findUnstorablePath(child, [...path, key]))
    .find(Boolean);
}
