import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';

/** Keys for a charging request: the same request gets the same key until `resetKey` is called. */
export function useIdempotencyKey() {
  const lastRequest = useRef<{ json: string; key: string }>(undefined);
  return useMemo(
    () => ({
      getKey(request: unknown): string {
        const json = JSON.stringify(request);
        if (!lastRequest.current || lastRequest.current.json !== json) {
          lastRequest.current = { json, key: randomUUID() };
        }
        return lastRequest.current.key;
      },
      resetKey() {
        lastRequest.current = undefined;
      },
    }),
    [],
  );
}
