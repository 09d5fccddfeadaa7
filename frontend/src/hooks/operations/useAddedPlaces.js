import { useTranslation } from 'react-i18next';

import { addPlace, fetchAddedPlaces, removeAddedPlace } from '../../services/api/places';
import { operationsKeys } from '../../services/api/queryKeys';
import { usePagedQuery } from '../common/usePagedQuery';
import { useMessageForm } from '../support/useMessageForm';
import { useOperationsAction } from './useOperationsAction';

export function useAddedPlaces() {
  return usePagedQuery(operationsKeys.addedPlaces, fetchAddedPlaces);
}

/** Adds a place at `point`. The typed name stays as a draft until the request succeeds. */
export function usePlaceNameForm(point, onAdded) {
  const { t } = useTranslation();
  const addition = useOperationsAction({
    mutationFn: (name) => addPlace({ ...point, name }),
    successMessage: t('places.added'),
  });
  return useMessageForm({
    draftKey: 'addedPlaceName',
    sendMessage: ({ text }) => addition.mutateAsync(text.trim()),
    onSent: onAdded,
  });
}

export function usePlaceRemoval(placeId, onRemoved) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: () => removeAddedPlace(placeId),
    successMessage: t('places.removed'),
    onSuccess: onRemoved,
  });
}
