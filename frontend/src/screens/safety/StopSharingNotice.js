import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../components/ui/ActionNotice';
import { useShareLinks } from '../../hooks/safety/useTripSharing';
import { showError } from '../../stores/toastStore';

/** Offers "Stop sharing" while a link to the ride is live, which outlasts the ride. */
export function StopSharingNotice({ rideId }) {
  const { t } = useTranslation();
  const { isSharing, stopSharing, isStopping } = useShareLinks(rideId, { onError: showError });

  if (!isSharing) {
    return null;
  }
  return (
    <ActionNotice
      icon="radio"
      tone="neutral"
      message={t('sharing.stillActive')}
      actionLabel={t('sharing.sheet.stop')}
      disabled={isStopping}
      onAction={stopSharing}
    />
  );
}
