import { useFocusEffect } from 'expo-router';

import { enterChildMode } from './gateStore';

/** Marks the calling screen as a child's: the canvas, the reader or a lesson. */
export function useChildScreen(): void {
  useFocusEffect(enterChildMode);
}
