import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../../services/api/queryClient';
import { accountKeys } from '../../services/api/queryKeys';
import {
  addRegularDriver,
  fetchRegularDrivers,
  removeRegularDriver,
} from '../../services/api/scheduledRides';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { getFirstName } from '../../utils/personName';

const MIN_STAR_COUNT = 4;

export function useRegularDrivers({ enabled = true } = {}) {
  return useQuery({ queryKey: accountKeys.regularDrivers, queryFn: fetchRegularDrivers, enabled });
}

function refetchRegularDrivers() {
  return queryClient.invalidateQueries({ queryKey: accountKeys.regularDrivers });
}

/** Adds the driver of `ride`, whose rating is `starCount`. A toast reports the result. */
export function useRegularDriverAddition(ride, starCount) {
  const { t } = useTranslation();
  const isRatingSufficient = starCount >= MIN_STAR_COUNT;
  const { data: drivers = [] } = useRegularDrivers({ enabled: isRatingSufficient });
  const isRegular = drivers.some(({ id }) => id === ride.driverId);
  const { mutate, isPending } = useMutation({
    mutationFn: () => addRegularDriver(ride.id),
    onSuccess: ({ name }) => showToast({ message: t('upcoming.regulars.added', { name }) }),
    onError(error) {
      const message = error.isOutcomeUnknown
        ? t('upcoming.regulars.unconfirmed', { name: getFirstName(ride.driver.name) })
        : getErrorMessage(error);
      showToast({ message, tone: 'error' });
    },
    onSettled: refetchRegularDrivers,
  });

  return {
    isRegular,
    canAdd: isRatingSufficient && !isRegular,
    addDriver: () => mutate(),
    isAdding: isPending,
  };
}

export function useRegularDriverRemoval({ id, name }) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => removeRegularDriver(id),
    onSuccess() {
      showToast({ message: t('upcoming.regulars.removed', { name }) });
      return refetchRegularDrivers();
    },
  });
}
