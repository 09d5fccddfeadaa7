import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchDeletionBlockers } from '../../services/api/account';
import { rideKeys } from '../../services/api/queryKeys';
import { deleteAccount } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockersQuery = useQuery({
    queryKey: rideKeys.deletionBlockers,
    queryFn: fetchDeletionBlockers,
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: t('profile.deletion.deleted') }),
    onError: (error) => {
      if (error.code === 'deletion_blocked') {
        setIsConfirming(false);
        blockersQuery.refetch();
      }
    },
  });

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return {
    // The server checks again when it deletes, so a failed request need not disable deletion.
    blockers: blockersQuery.data?.blockers ?? [],
    isChecking: blockersQuery.isPending,
    isConfirming,
    openConfirmation,
    closeConfirmation: () => setIsConfirming(false),
    confirmDeletion: () => deletion.mutate(),
    isDeleting: deletion.isPending,
    deleteError: getErrorMessage(deletion.error),
  };
}
