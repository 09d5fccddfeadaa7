import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rideKeys } from '../../services/api/queryKeys';
import { rateRide } from '../../services/api/rides';
import { getDevice } from '../../services/device';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { useRegularDriverAddition } from '../scheduling/useRegularDrivers';

/** The optional rating of a completed ride. `submitForm` calls `onDone` unless it fails. */
export function useRatingForm(ride, onDone) {
  const { t } = useTranslation();
  const { haptics } = getDevice();
  const queryClient = useQueryClient();
  const [stars, setStars] = useState(ride.rating?.stars ?? 0);
  const [comment, setComment] = useState(ride.rating?.comment ?? '');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isRegularChecked, setIsRegularChecked] = useState(false);
  const regularDriver = useRegularDriverAddition(ride, stars);
  const trimmedComment = comment.trim();

  const { mutate, isPending } = useMutation({
    mutationFn: () => rateRide(ride.id, { stars, comment: trimmedComment || null }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: rideKeys.all });
      showToast({ message: t('ride.rating.thanks') });
      // The server requires the stored rating. A failure here does not keep the form open.
      if (regularDriver.canAdd && isRegularChecked) {
        regularDriver.addDriver();
      }
      onDone();
    },
    // The message names the rating, because the button that sends it reads "Pay driver".
    onError: (error) =>
      setErrorMessage(
        error.isOutcomeUnknown ? t('ride.rating.unconfirmed') : getErrorMessage(error),
      ),
  });

  function selectStars(starCount) {
    haptics.playSelection();
    setStars(starCount);
    setErrorMessage(null);
  }

  function submitForm() {
    if (stars > 0) {
      setErrorMessage(null);
      mutate();
    } else if (trimmedComment) {
      setErrorMessage(t('ride.rating.starsRequired'));
    } else {
      onDone();
    }
  }

  return {
    stars,
    selectStars,
    comment,
    setComment,
    canAddRegular: regularDriver.canAdd,
    isRegularChecked,
    setIsRegularChecked,
    submitForm,
    skipRating: () => onDone(),
    isSubmitting: isPending,
    errorMessage,
  };
}
