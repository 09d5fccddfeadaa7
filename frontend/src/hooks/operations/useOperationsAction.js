import { useMutation } from '@tanstack/react-query';

import { queryClient } from '../../services/api/queryClient';
import { operationsKeys } from '../../services/api/queryKeys';
import { showToast } from '../../stores/toastStore';

/** A mutation that confirms itself with `successMessage` and refreshes the console's data. */
export function useOperationsAction({ mutationFn, successMessage, onSuccess, onError }) {
  return useMutation({
    mutationFn,
    onSuccess: () => {
      showToast({ message: successMessage, tone: 'success' });
      onSuccess?.();
    },
    onError,
    // Also after a failure: a rejected request usually means that someone else changed the record.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: operationsKeys.all });
    },
  });
}
