import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../services/api/queryClient';
import {
  fetchRecentPlaces,
  fetchSavedPlaces,
  removeSavedPlace,
  savePlace,
} from '../../services/api/savedPlaces';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';

const SAVED_PLACES_KEY = ['account', 'savedPlaces'];
const RECENT_PLACES_KEY = ['rides', 'recentPlaces'];

export function useSavedPlaces() {
  return useQuery({ queryKey: SAVED_PLACES_KEY, queryFn: fetchSavedPlaces });
}

/** Her latest destinations. They are only shortcuts, so a failed request gives an empty list. */
export function useRecentPlaces() {
  const { data } = useQuery({ queryKey: RECENT_PLACES_KEY, queryFn: fetchRecentPlaces });
  return data ?? [];
}

/** Recent places omit saved ones, so a change affects both lists. */
export function refetchPlaceLists() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: SAVED_PLACES_KEY }),
    queryClient.invalidateQueries({ queryKey: RECENT_PLACES_KEY }),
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
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saving = useMutation({ mutationFn: savePlace, onSuccess: refetchPlaceLists });
  const removal = useMutation({ mutationFn: removeSavedPlace, onSuccess: refetchPlaceLists });

  const name = nameText.trim() || null;
  const isNameMissing = kind === 'other' && !name;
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
    setWasSubmitted(true);
    if (!isNameMissing) {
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
    nameError: wasSubmitted && isNameMissing ? t('profile.places.missingName') : null,
    hasUnsavedChanges,
    submitPlace,
    isSaving: saving.isPending,
    saveError: saving.error && getSaveErrorMessage(saving.error),
    removePlace,
    isRemoving: removal.isPending,
    removeError: getErrorMessage(removal.error),
  };
}
