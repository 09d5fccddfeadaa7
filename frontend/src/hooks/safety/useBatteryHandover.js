import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deviceKeys, safetyKeys } from '../../services/api/queryKeys';
import { requestBatteryHandover } from '../../services/api/sharing';
import { getDevice } from '../../services/device';
import { closeBatteryOffer, useBatteryOfferStore } from '../../stores/batteryOfferStore';
import { useUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { getSmsRecipientNames } from '../../utils/safety/emergencyContact';
import { useConfig } from '../common/useConfig';

// Polled, because Android reports a level change only at its own low and okay thresholds.
const BATTERY_POLL_INTERVAL_MS = 30_000;

function useLowBatteryPercent() {
  const threshold = useConfig()?.lowBatteryPercent;
  const { data: battery } = useQuery({
    queryKey: deviceKeys.battery,
    queryFn: () => getDevice().battery.getStatus(),
    refetchInterval: BATTERY_POLL_INTERVAL_MS,
  });
  return battery && !battery.isCharging && battery.percent <= threshold ? battery.percent : null;
}

export function useBatteryHandover(rideId) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useUser();
  const contactNames = getSmsRecipientNames(user);
  const percent = useLowBatteryPercent();
  const isAnswered = useBatteryOfferStore((state) => state.answeredRideId === rideId);
  const handover = useMutation({
    mutationFn: () => requestBatteryHandover(rideId),
    onSuccess({ wasContactTexted }) {
      showToast({
        message: wasContactTexted ? getContactsTextedMessage() : t('sharing.battery.sent'),
      });
      closeBatteryOffer(rideId);
      queryClient.invalidateQueries({ queryKey: safetyKeys.shareLinks(rideId) });
    },
  });

  // `wasContactTexted` does not say which of several contacts were texted, so none is named.
  function getContactsTextedMessage() {
    return contactNames.length === 1
      ? t('sharing.battery.sentWithContact', { name: contactNames[0] })
      : t('safety.battery.sentWithContacts');
  }

  return {
    isOffered: percent !== null && !isAnswered,
    percent,
    contactNames,
    acceptOffer: () => handover.mutate(),
    dismissOffer: () => closeBatteryOffer(rideId),
    isSending: handover.isPending,
    errorMessage: getErrorMessage(handover.error),
  };
}
