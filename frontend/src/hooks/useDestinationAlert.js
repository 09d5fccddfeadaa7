import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../stores/toastStore';
import { useHaptics } from './useHaptics';

function hasDestinationChanged(previousRide, ride) {
  const isSameTrip =
    previousRide?.id === ride?.id &&
    previousRide?.status === 'in_trip' &&
    ride.status === 'in_trip';
  return (
    isSameTrip &&
    (previousRide.drop.lat !== ride.drop.lat || previousRide.drop.lng !== ride.drop.lng)
  );
}

/** Tells the driver when the passenger changes the destination during the trip. */
export function useDestinationAlert(ride) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const previousRide = useRef(ride);

  useEffect(() => {
    if (hasDestinationChanged(previousRide.current, ride)) {
      const values = { name: ride.passenger.firstName, place: ride.drop.label };
      haptics.playAlert();
      showToast({ message: t('destination.changedByPassenger', values) });
    }
    previousRide.current = ride;
  }, [ride, haptics, t]);
}
