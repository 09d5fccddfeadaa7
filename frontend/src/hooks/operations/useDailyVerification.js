import { useTranslation } from 'react-i18next';

import {
  approveRenewal,
  decideCheckIn,
  fetchCheckIns,
  fetchExpiringDocuments,
  rejectRenewal,
} from '../../services/api/operations/driverReview';
import { operationsKeys } from '../../services/api/queryKeys';
import { usePagedQuery } from '../common/usePagedQuery';
import { showActionError, useOperationsAction } from './useOperationsAction';
import { useValidUntilField } from './useValidUntilField';

export function useCheckIns() {
  return usePagedQuery(operationsKeys.checkIns, fetchCheckIns);
}

export function useCheckInDecision({ id, driver }, matches) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: () => decideCheckIn(id, matches),
    successMessage: t(matches ? 'review.selfies.confirmed' : 'review.selfies.held', {
      name: driver.name,
    }),
    onError: showActionError,
  });
}

export function useExpiringDocuments() {
  return usePagedQuery(operationsKeys.expiringDocuments, fetchExpiringDocuments);
}

export function useRenewalApproval({ driver, renewal }, onApproved) {
  const { t } = useTranslation();
  const dateField = useValidUntilField({ isRequired: true });
  const approval = useOperationsAction({
    mutationFn: () => approveRenewal(renewal.id, dateField.date),
    successMessage: t('review.renewal.approved', { name: driver.name }),
    onSuccess: onApproved,
    onError: showActionError,
  });

  function submitApproval() {
    if (dateField.validateField()) {
      approval.mutate();
    }
  }

  return { dateField, isApproving: approval.isPending, submitApproval };
}

/** `mutate` takes the reason. */
export function useRenewalRejection({ driver, renewal }, onRejected) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: (reason) => rejectRenewal(renewal.id, reason),
    successMessage: t('review.rejection.done', { name: driver.name }),
    onSuccess: onRejected,
  });
}
