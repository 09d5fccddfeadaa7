import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deviceKeys, safetyKeys } from '../../services/api/queryKeys';
import { requestBatteryHandover } from '../../services/api/sharing';
import { getDevice } from '../../services/device';
import { closeBatteryOffer, useBatteryOfferStore } from '../../stores/batteryOfferStore';
import { useUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { hasUnreachableContact } from '../../utils/safety/emergencyContact';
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
  const contactName = hasUnreachableContact(user) ? null : user.emergencyContactName;
  const percent = useLowBatteryPercent();
  const isAnswered = useBatteryOfferStore((state) => state.answeredRideId === rideId);
  const handover = useMutation({
    mutationFn: () => requestBatteryHandover(rideId),
    onSuccess({ wasContactTexted }) {
      const messageKey = wasContactTexted ? 'sentWithContact' : 'sent';
      showToast({ message: t(`sharing.battery.${messageKey}`, { name: contactName }) });
      closeBatteryOffer(rideId);
      queryClient.invalidateQueries({ queryKey: safetyKeys.shareLinks(rideId) });
    },
  });

  return {
    isOffered: percent !== null && !isAnswered,
    percent,
    contactName,
    acceptOffer: () => handover.mutate(),
    dismissOffer: () => closeBatteryOffer(rideId),
    isSending: handover.isPending,
    errorMessage: getErrorMessage(handover.error),
  };
}
