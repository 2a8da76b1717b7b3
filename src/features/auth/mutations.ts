import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/core/api/errors';
import { useApi } from '@/core/api/useApi';
import { useServices } from '@/core/services/services';
import { startSession } from '@/core/session/sessionStore';

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => unwrapResponse(api.POST('/auth/request', { body: { email } })),
  });
}

export function useVerifyCode() {
  const api = useApi();
  const { tokenStore } = useServices();
  return useMutation({
    async mutationFn(body: { email: string; code: string }) {
      const { token, account } = await unwrapResponse(api.POST('/auth/verify', { body }));
      await startSession(tokenStore, { accountId: account.id, token });
    },
  });
}
