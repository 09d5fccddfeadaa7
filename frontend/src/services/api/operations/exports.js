import { APP_VERSION } from '../../appVersion';
import { getDevice } from '../../device';
import { loadSessionToken } from '../../storage/sessionToken';
import { buildAuthorizationHeader } from '../apiClient';
import { ApiError } from '../ApiError';

/**
 * Downloads to a file, not through apiClient, which would hold the whole export in memory.
 *
 * @param {'rides' | 'ledger' | 'audit'} kind
 * @param {{from: string, to: string}} range Inclusive ISO 8601 dates in the service's time zone.
 * @returns {Promise<import('../../device').DownloadedFile>}
 */
export async function downloadExport(kind, { from, to }) {
  const { apiUrl, fileSharing } = getDevice();
  const token = await loadSessionToken();
  try {
    return await fileSharing.downloadFile({
      url: `${apiUrl}/ops/exports/${kind}.csv?from=${from}&to=${to}`,
      headers: { ...buildAuthorizationHeader(token), 'X-App-Version': APP_VERSION },
      fileName: `vahini-${kind}-${from}-to-${to}.csv`,
    });
  } catch ({ status, message }) {
    const code = status ? 'unknown' : 'network_error';
    throw new ApiError({ status, code, message });
  }
}
