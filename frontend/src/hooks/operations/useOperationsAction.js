import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { queryClient } from '../../services/api/queryClient';
import { operationsKeys } from '../../services/api/queryKeys';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';

/** The app's general text for `wrong_state` names a ride; the console also changes other records. */
export function getActionErrorMessage(error) {
  return error?.code === 'wrong_state' ? t('operations.recordChanged') : getErrorMessage(error);
}

export function showActionError(error) {
  showToast({ message: getActionErrorMessage(error), tone: 'error' });
}

/**
 * A mutation that confirms itself with `successMessage` and refreshes the console's data.
 *
 * An idempotent route also succeeds when someone else's decision came first and stands. For that
 * case `getConflictMessage(response, variables)` returns the text that replaces `successMessage`.
 */
export function useOperationsAction({
  mutationFn,
  successMessage,
  getConflictMessage,
  onSuccess,
  onError,
}) {
  return useMutation({
    mutationFn,
    onSuccess: (response, variables) => {
      const conflictMessage = getConflictMessage?.(response, variables);
      showToast(
        conflictMessage
          ? { message: conflictMessage, tone: 'error' }
          : { message: successMessage, tone: 'success' },
      );
      onSuccess?.();
    },
    onError,
    // Also after a failure: a rejected request usually means that someone else changed the record.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: operationsKeys.all });
    },
  });
}
