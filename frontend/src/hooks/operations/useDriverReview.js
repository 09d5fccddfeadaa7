import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  approveDriver,
  fetchApplication,
  fetchApplications,
  rejectDriver,
} from '../../services/api/operations/driverReview';
import { operationsKeys } from '../../services/api/queryKeys';
import { showToast } from '../../stores/toastStore';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSelection } from '../common/useSelection';
import { showActionError, useOperationsAction } from './useOperationsAction';
import { useWorkload } from './useOperationsQueries';
import { useValidUntilField } from './useValidUntilField';

export function useApplications(verification) {
  return usePagedQuery(operationsKeys.applications(verification), (cursor) =>
    fetchApplications({ verification, cursor }),
  );
}

/** The 1-based position of `driverId` among pending applications; null if on no loaded page. */
export function useQueuePosition(driverId) {
  const pages = useApplications('pending').data?.pages ?? [];
  const pendingCount = useWorkload()?.pendingDriverCount;
  const position = pages.flatMap(({ items }) => items).findIndex(({ id }) => id === driverId) + 1;
  return position > 0 && position <= pendingCount ? { position, pendingCount } : null;
}

export function useApplication(driverId) {
  return useQuery({
    queryKey: operationsKeys.application(driverId),
    queryFn: () => fetchApplication(driverId),
  });
}

/** `mutate` takes the reason. */
export function useDriverRejection(
  { id, submittedAt, verification },
  { parts, successMessage, onSuccess },
) {
  return useOperationsAction({
    mutationFn: (reason) => rejectDriver(id, { reason, parts, submittedAt, verification }),
    successMessage,
    onSuccess,
  });
}

export const APPROVAL_CHECKS = [
  'documentsReadable',
  'selfieMatches',
  'womanConfirmed',
  'plateMatches',
];

/**
 * For an approved driver, `approve` only records the typed dates.
 *
 * @param {import('../../services/api/operations/index').Schemas['DriverApplicationView']} application
 */
export function useDriverApproval(application, onApproved) {
  const { id, name, submittedAt, verification, suspensionReason } = application;
  const { t } = useTranslation();
  const checks = useSelection();
  const answers = Object.fromEntries(APPROVAL_CHECKS.map((check) => [check, true]));
  const approvedKey = suspensionReason ? 'review.approvedWhileSuspended' : 'review.approved';
  const dateFields = {
    licence: useValidUntilField(),
    insurance: useValidUntilField(),
    police_check: useValidUntilField(),
  };
  const dates = {
    licenceValidUntil: dateFields.licence.date,
    insuranceValidUntil: dateFields.insurance.date,
    policeCheckValidUntil: dateFields.police_check.date,
  };

  const approval = useOperationsAction({
    mutationFn: () => approveDriver(id, { ...answers, ...dates, name, submittedAt, verification }),
    successMessage: t(verification === 'approved' ? 'review.validity.saved' : approvedKey, {
      name,
    }),
    onSuccess: onApproved,
    onError: showActionError,
  });

  function submitApproval() {
    const invalidFields = Object.values(dateFields).filter((field) => !field.validateField());
    if (invalidFields.length > 0) {
      // The invalid field may be scrolled out of view.
      showToast({ message: t('review.validity.correctDate'), tone: 'error' });
    } else {
      approval.mutate();
    }
  }

  return {
    checks,
    dateFields,
    remainingCheckCount: APPROVAL_CHECKS.length - checks.selectedKeys.length,
    isApproving: approval.isPending,
    approve: submitApproval,
  };
}
