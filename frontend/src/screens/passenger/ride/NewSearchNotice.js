import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useRide } from '../../../hooks/ride/useRide';
import { getCancellationExplanation } from '../../../utils/ride/cancellationText';

/** Tells the passenger why a search that she did not start is running. */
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
