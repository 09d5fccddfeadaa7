import { useTranslation } from 'react-i18next';

import { decideReport, fetchReports } from '../../services/api/operations/reports';
import { operationsKeys } from '../../services/api/queryKeys';
import { showError, showToast } from '../../stores/toastStore';
import { usePagedQuery } from '../common/usePagedQuery';
import { useOperationsAction } from './useOperationsAction';

/** @param {{status?: string, userId?: string}} filter */
export function useReports(filter) {
  return usePagedQuery(operationsKeys.reports(filter), (cursor) =>
    fetchReports({ ...filter, cursor }),
  );
}

export function useReportDecision(report, status) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: () => decideReport(report.id, { status, expectedStatus: report.status }),
    successMessage: t(`reports.decided.${status}`),
    onError: (error) =>
      error.code === 'wrong_state'
        ? showToast({ message: t('reports.alreadyDecided'), tone: 'error' })
        : showError(error),
  });
}
