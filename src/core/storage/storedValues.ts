import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSession } from '../session/sessionStore';

/** Values by account id, then by name. */
type StoredValues = Record<string, Record<string, unknown> | undefined>;

const useStoredValues = create<StoredValues>()(
  persist(() => ({}), {
    name: 'storedValues',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (persistedState) => ({ ...(persistedState as StoredValues | undefined) }),
  }),
);

export async function restoreStoredValues(): Promise<void> {
  await useStoredValues.persist.rehydrate();
}

export function clearStoredValues(accountId: string): void {
  useStoredValues.setState({ [accountId]: undefined });
}

/**
 * A small per-account value that survives a restart. It is undefined when unset or when the stored
 * value does not match `schema`, which must be a module-level constant.
 */
export function useStoredValue<Value>(name: string, schema: ZodType<Value>) {
  const { accountId } = useSession();
  const storedValue = useStoredValues((state) => state[accountId]?.[name]);
  const value = useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]);
  const setValue = useCallback(
    (nextValue: Value | undefined) => {
      useStoredValues.setState((state) => ({
        [accountId]: { ...state[accountId], [name]: nextValue },
      }));
    },
    [accountId, name],
  );
  return [value, setValue] as const;
}
