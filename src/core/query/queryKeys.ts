/** Each feature declares its keys with this, so that one root invalidates all of its queries. */
export function createQueryKey(root: string, ...parameters: unknown[]) {
  return [root, ...parameters] as const;
}

/** The `meta` of a query that is written to the device and available offline. */
export const PERSISTED_QUERY = { isPersisted: true };
