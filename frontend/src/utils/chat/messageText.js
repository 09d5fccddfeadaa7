import { t } from 'i18next';

const DEFAULT_MAX_LENGTH = 2000;

/** Returns the user's text for an invalid message, or null for a valid one. */
export function getMessageTextError(text, maxLength = DEFAULT_MAX_LENGTH) {
  // The server counts code points; String.length would count an emoji twice.
  const { length } = Array.from(text.trim());
  if (length === 0) {
    return t('support.message.required');
  }
  if (length > maxLength) {
    return t('support.message.tooLong', { length, maxLength });
  }
  return null;
}
