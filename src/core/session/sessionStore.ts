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
  /** True after the server rejected the token. The account's data stays on the device. */
  isExpired: boolean;
}

const ACCOUNT_ID_KEY = 'accountId';

export const useSessionStore = create<SessionState>(() => ({ session: null, isExpired: false }));

export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [accountId, token] = await Promise.all([
    AsyncStorage.getItem(ACCOUNT_ID_KEY),
    tokenStore.getToken(),
  ]);
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so both must be present.
  const session = accountId && token ? { accountId, token } : null;
  useSessionStore.setState({ session, isExpired: Boolean(accountId && !token) });
}

export async function startSession(tokenStore: TokenStore, session: Session): Promise<void> {
  await tokenStore.setToken(session.token);
  await AsyncStorage.setItem(ACCOUNT_ID_KEY, session.accountId);
  useSessionStore.setState({ session, isExpired: false });
}

export async function expireSession(tokenStore: TokenStore, token: string): Promise<void> {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null, isExpired: true });
  await tokenStore.deleteToken();
}

export async function endSession(tokenStore: TokenStore): Promise<void> {
  useSessionStore.setState({ session: null, isExpired: false });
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
