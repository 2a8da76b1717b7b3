import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const GATE_SESSION_DURATION_MS = 2 * 60 * 1000;

interface GateState {
  /** When the current gate session ends, in milliseconds since the epoch. */
  sessionEndTime: number;
  /** True from the opening of a child's screen until the gate is next solved. */
  isChildModeActive: boolean;
  resolveRequest: ((isSolved: boolean) => void) | null;
}

export const useGateStore = create<GateState>()(
  persist(
    (): GateState => ({ sessionEndTime: 0, isChildModeActive: false, resolveRequest: null }),
    {
      name: 'parentGate',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ isChildModeActive }) => ({ isChildModeActive }),
      skipHydration: true,
    },
  ),
);

export async function restoreGateState(): Promise<void> {
  await useGateStore.persist.rehydrate();
}

export function answerGateRequest(isSolved: boolean): void {
  const { resolveRequest } = useGateStore.getState();
  useGateStore.setState({ resolveRequest: null });
  if (isSolved) {
    const sessionEndTime = Date.now() + GATE_SESSION_DURATION_MS;
    useGateStore.setState({ sessionEndTime, isChildModeActive: false });
  }
  resolveRequest?.(isSolved);
}

/** Resolves to true at once during a gate session, and otherwise when the question is solved. */
export async function requireParent(): Promise<boolean> {
  if (Date.now() < useGateStore.getState().sessionEndTime) return true;
  answerGateRequest(false);
  return new Promise((resolveRequest) => useGateStore.setState({ resolveRequest }));
}

/** For the camera, the photo library and spending a credit: asks only after a child's screen. */
export async function requireParentInChildMode(): Promise<boolean> {
  return useGateStore.getState().isChildModeActive ? requireParent() : true;
}

export function endGateSession(): void {
  useGateStore.setState({ sessionEndTime: 0 });
}

export function enterChildMode(): void {
  useGateStore.setState({ sessionEndTime: 0, isChildModeActive: true });
}
