import { useMemo } from 'react';

import { buildAuthorizationHeader } from '../../services/api/apiClient';
import { getDevice } from '../../services/device';
import { useSessionStore } from '../../stores/sessionStore';

/**
 * Returns an expo-image source for an image that the API serves only to a signed-in user.
 *
 * @param {string | null | undefined} path API path, such as `/driver/selfie`.
 */
export function useAuthorizedImage(path) {
  const token = useSessionStore((state) => state.token);

  return useMemo(
    () =>
      path ? { uri: getDevice().apiUrl + path, headers: buildAuthorizationHeader(token) } : null,
    [path, token],
  );
}
