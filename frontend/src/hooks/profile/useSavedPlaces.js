import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../services/api/queryClient';
import { accountKeys, rideKeys } from '../../services/api/queryKeys';
import {
  fetchRecentPlaces,
  fetchSavedPlaces,
  removeSavedPlace,
  savePlace,
} from '../../services/api/savedPlaces';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { useFormValidation } from '../common/useFormValidation';

export function useSavedPlaces() {
  return useQuery({ queryKey: accountKeys.savedPlaces, queryFn: fetchSavedPlaces });
}

/** The passenger's latest destinations. They are only shortcuts, so a failed request gives an empty list. */
export function useRecentPlaces() {
  const { data } = useQuery({ queryKey: rideKeys.recentPlaces, queryFn: fetchRecentPlaces });
  return data ?? [];
}

/** Recent places omit saved ones, so a change affects both lists. */
export function refetchPlaceLists() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: accountKeys.savedPlaces }),
    queryClient.invalidateQueries({ queryKey: rideKeys.recentPlaces }),
  ]);
}

function isSameAddress(place, otherPlace) {
  return ['lat', 'lng', 'label'].every((key) => place[key] === otherPlace?.[key]);
}

/** Saves `place` as a place of `kind`. `savedPlace` is the one that is being edited, if any. */
export function useSavedPlaceForm({ kind, savedPlace, place, onDone }) {
  const { t } = useTranslation();
  const [id] = useState(() => savedPlace?.id ?? randomUUID());
  const [nameText, setNameText] = useState(savedPlace?.name ?? '');
  const saving = useMutation({ mutationFn: savePlace, onSuccess: refetchPlaceLists });
  const removal = useMutation({ mutationFn: removeSavedPlace, onSuccess: refetchPlaceLists });

  const name = nameText.trim() || null;
  const validation = useFormValidation({
    name: kind === 'other' && !name && t('profile.places.missingName'),
  });
  const isNameEdited = name !== (savedPlace?.name ?? null);
  const isAddressEdited = Boolean(place) && !isSameAddress(place, savedPlace?.place);
  const hasUnsavedChanges =
    (isNameEdited || isAddressEdited) &&
    [saving, removal].every(({ isIdle, isError }) => isIdle || isError);

  function closeForm(message) {
    showToast({ message });
    onDone();
  }

  function submitPlace() {
    if (validation.validateForm()) {
      saving.mutate(
        { id, kind, name, place },
        { onSuccess: () => closeForm(t('profile.places.saved')) },
      );
    }
  }

  function removePlace() {
    removal.mutate(id, { onSuccess: () => closeForm(t('profile.places.removed')) });
  }

  function getSaveErrorMessage(error) {
    return error.code === 'limit_reached'
      ? t('profile.places.limitReached', { limit: error.details.limit })
      : getErrorMessage(error);
  }

  return {
    nameText,
    setNameText,
    nameError: validation.getFieldError('name'),
    hasUnsavedChanges,
    submitPlace,
    isSaving: saving.isPending,
    saveError: saving.error && getSaveErrorMessage(saving.error),
    removePlace,
    isRemoving: removal.isPending,
    removeError: getErrorMessage(removal.error),
  };
}
