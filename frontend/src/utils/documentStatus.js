import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatDateTime } from './format';

/** @typedef {import('../services/api/apiTypes').components['schemas']['DocumentView']} DocumentView */

export const STAGE_APPEARANCES = {
  expiring: { tone: 'accent', icon: 'calendar' },
  expired: { tone: 'danger', icon: 'alert-circle' },
  pending: { tone: 'neutral', icon: 'clock' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

/**
 * Returns a key of STAGE_APPEARANCES, or null if the document needs no attention.
 *
 * @param {DocumentView} record
 */
export function getRenewalStage({ status, renewal }) {
  return renewal?.status ?? (status in STAGE_APPEARANCES ? status : null);
}

function formatValidUntil(validUntil) {
  return validUntil && formatDateTime(parseISO(validUntil), 'd MMM yyyy');
}

/** @param {DocumentView} record */
export function formatValidity({ status, validUntil }) {
  if (!validUntil) {
    return t('renewal.validity.not_recorded');
  }
  return t(status === 'expired' ? 'renewal.validity.ended' : 'renewal.validity.until', {
    date: formatValidUntil(validUntil),
  });
}

/** Returns the props of a Notice. `record` must have a renewal stage. */
export function buildDocumentNotice(record) {
  const { document, status, validUntil, renewal } = record;
  const stage = getRenewalStage(record);
  const messageKey = renewal && status === 'expired' ? `${stage}Expired` : stage;
  return {
    ...STAGE_APPEARANCES[stage],
    message: t(`renewal.notice.${messageKey}`, {
      name: t(`renewal.documents.${document}`),
      date: formatValidUntil(validUntil),
      reason: renewal?.reason,
    }),
  };
}
