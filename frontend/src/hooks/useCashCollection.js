import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmCash } from '../services/rides';
import { dismissRide } from '../stores/rideStore';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessage';
import { formatRupees } from '../utils/format';
import { useRideAction } from './useRideAction';

/** Dismisses the ride once it is paid, whether a response or an event reports that. */
export function useCashCollection({ id, payment }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRideAction(() => confirmCash(id));

  useEffect(() => {
    if (payment.status === 'paid') {
      showToast({ message: t('driver.collect.done', { amount: formatRupees(payment.amount) }) });
      dismissRide();
    }
  }, [payment.status, payment.amount, t]);

  return {
    confirmReceipt: () => mutate(),
    isSaving: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
