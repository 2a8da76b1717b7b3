import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { create } from 'zustand';

import type { TokenStore } from '../services/services';

export interface Session {
  accountId: string;
  token: string;
}

interface SessionState {
  session: Session | null;
  /** The session whose token the server rejected. An expired one's data stays on the device. */
  rejection: { accountId: string; reason: 'expired' | 'deleted' } | null;
}

const ACCOUNT_ID_KEY = 'accountId';

export const useSessionStore = create<SessionState>(() => ({ session: null, rejection: null }));

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [accountId, token] = await Promise.all([
    AsyncStorage.getItem(ACCOUNT_ID_KEY),
    tokenStore.getToken(),
  ]);
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so both must be present.
  const session = accountId && token ? { accountId, token } : null;
  const rejection = accountId && !token ? ({ accountId, reason: 'expired' } as const) : null;
  useSessionStore.setState({ session, rejection });
}

export async function startSession(tokenStore: TokenStore, session: Session): Promise<void> {
  await tokenStore.setToken(session.token);
  await AsyncStorage.setItem(ACCOUNT_ID_KEY, session.accountId);
  useSessionStore.setState({ session, rejection: null });
}

export async function expireSession(tokenStore: TokenStore, token: string): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.token !== token) return;
  useSessionStore.setState({
    session: null,
    rejection: { accountId: session.accountId, reason: 'expired' },
  });
  await tokenStore.deleteToken();
}

/** Changes the reason of the rejected session, if it was that of `accountId`. */
export async function recordAccountDeletion(accountId: string): Promise<void> {
  if (useSessionStore.getState().rejection?.accountId !== accountId) return;
  useSessionStore.setState({ rejection: { accountId, reason: 'deleted' } });
  await AsyncStorage.removeItem(ACCOUNT_ID_KEY);
}

export async function endSession(tokenStore: TokenStore): Promise<void> {
  useSessionStore.setState({ session: null, rejection: null });
  await AsyncStorage.removeItem(ACCOUNT_ID_KEY);
  await tokenStore.deleteToken();
}

/** The session of the signed-in routes, which unmount when it ends. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside a signed-in route.');
  return session;
}
