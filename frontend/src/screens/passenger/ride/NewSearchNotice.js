import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useRide } from '../../../hooks/ride/useRide';
import { getCancellationExplanation } from '../../../utils/ride/cancellationText';

/** Explains a search that the server started automatically. */
export function NewSearchNotice({ previousRideId }) {
  const { t } = useTranslation();
  const { data: previousRide } = useRide(previousRideId);
  const explanation =
    previousRide?.status === 'cancelled'
      ? getCancellationExplanation(previousRide, 'passenger')
      : t('cancellation.newSearch.unknownCause');

  return (
    <Notice
      tone="accent"
      icon="refresh-cw"
      message={t('cancellation.newSearch.searching', { explanation })}
    />
  );
}
