import { useMemo } from 'react';
import createClient, { type Client } from 'openapi-fetch';

import { setServerReachable } from '../connectivity/connectivityStore';
import { useServices, type Services } from '../services/services';
import { expireSession, useSessionStore } from '../session/sessionStore';
import { NetworkError } from './errors';
import type { paths } from './schema';

export type Api = Client<paths>;

/** Until the response headers arrive. Long enough for a photo upload on a slow connection. */
const RESPONSE_TIMEOUT_MS = 45_000;

export const createAuthorizationHeaders = (token: string) => ({ Authorization: `Bearer ${token}` });

async function fetchWithTimeout(services: Services, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await services.fetch(request, { signal: controller.signal });
    setServerReachable(true);
    return response;
  } catch (cause) {
    if (request.signal.aborted) throw cause;
    setServerReachable(false);
    throw new NetworkError(request, cause);
  } finally {
    clearTimeout(timer);
  }
}

export function createApi(services: Services, token: string | undefined): Api {
  return createClient<paths>({
    baseUrl: services.serverUrl,
    headers: token ? createAuthorizationHeaders(token) : undefined,
    async fetch(request) {
      const response = await fetchWithTimeout(services, request);
      if (response.status === 401 && token) await expireSession(services.tokenStore, token);
      return response;
    },
  });
}

/** The typed HTTP client, authorized as the signed-in account. */
export function useApi(): Api {
  const services = useServices();
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(() => createApi(services, token), [services, token]);
}
