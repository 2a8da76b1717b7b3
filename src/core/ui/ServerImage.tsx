import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { createAuthorizationHeaders } from '../api/useApi';
import { useServices } from '../services/services';
import { useSession } from '../session/sessionStore';

/** A picture that the API serves at `path`, fetched as the signed-in account. */
export function ServerImage({ path, ...props }: Omit<ImageProps, 'source'> & { path: string }) {
  const { serverUrl } = useServices();
  const { token } = useSession();
  const source = useMemo(
    () => ({ uri: serverUrl + path, headers: createAuthorizationHeaders(token) }),
    [serverUrl, path, token],
  );
  return <Image source={source} contentFit="contain" alt="" {...props} />;
}
