import { useTranslation } from 'react-i18next';

import { decideReport, fetchReports } from '../services/reports';
import { useOperationsAction } from './useOperationsAction';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

/** @param {{status?: string, userId?: string}} filter */
export function useReports(filter) {
  return usePagedQuery(['operations', 'reports', filter], (cursor) =>
    fetchReports({ ...filter, cursor }),
  );
}

export function useReportDecision(reportId, status) {
  const { t } = useTranslation();
  const { showError } = useToast();
  return useOperationsAction({
    mutationFn: () => decideReport(reportId, status),
    successMessage: t(`reports.decided.${status}`),
    onError: showError,
  });
}
