import { t } from 'i18next';

import { formatTime, preventWrapping } from './format';

const MINUTE_MS = 60_000;

/**
 * Returns the user's text for a failed request, or null without `error`. The server's own message is
 * technical English and is never shown.
 *
 * @param {{code?: string, details?: object, isOutcomeUnknown?: boolean} | null | undefined} error
 */
export function getErrorMessage(error) {
  if (!error) {
    return null;
  }
  const { attemptsLeft, retryAt, reason, document } = error.details ?? {};
  if (error.code === 'document_expired' && document) {
    return t('renewal.notice.expired', { name: t(`renewal.documents.${document}`) });
  }
  return t([`errors.${error.code}`, 'errors.unknown'], {
    context: error.isOutcomeUnknown ? 'action' : undefined,
    count: attemptsLeft,
    reason,
    retryTime: retryAt && preventWrapping(formatTime(roundUpToMinute(retryAt))),
  });
}

function roundUpToMinute(time) {
  return Math.ceil(Date.parse(time) / MINUTE_MS) * MINUTE_MS;
}
