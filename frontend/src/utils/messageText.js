import { t } from 'i18next';

const MAX_MESSAGE_LENGTH = 2000;

/** Returns the user's text for an invalid ticket message or report, or null for a valid one. */
export function getMessageTextError(text) {
  // The server counts code points; String.length would count an emoji twice.
  const { length } = Array.from(text.trim());
  if (length === 0) {
    return t('support.message.required');
  }
  if (length > MAX_MESSAGE_LENGTH) {
    return t('support.message.tooLong', { length, maxLength: MAX_MESSAGE_LENGTH });
  }
  return null;
}
