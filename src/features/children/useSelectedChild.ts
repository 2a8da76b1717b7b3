import { z } from 'zod';

import { useStoredValue } from '@/core/storage/storedValues';

import { useChildren } from './queries';

const childIdSchema = z.string();

/** The child that new creations are for: the last one selected on this device, or else the first. */
export function useSelectedChild() {
  const { data: children } = useChildren();
  const [selectedChildId, selectChild] = useStoredValue('selectedChildId', childIdSchema);
  const child = children?.find(({ id }) => id === selectedChildId) ?? children?.[0];
  return { child, selectChild };
}
