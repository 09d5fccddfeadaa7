import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { fetchNearestPlace } from '../services/places';
import { useSessionStore } from '../stores/sessionStore';
import { useSosStore } from '../stores/sosStore';
import { showToast } from '../stores/toastStore';
import { coarsenPoint } from '../utils/geo';
import {
  buildSosSmsUrl,
  getContactAlertStatus,
  getSosVehicle,
  getTeamAlertStatus,
} from '../utils/sos';
import { getSosLocation } from '../utils/sosLocation';
import { useCurrentRide } from './useCurrentRide';
import { useDriverPosition } from './useDriverPosition';
import { useSafetyState } from './useSafetyState';
import { useServerNow } from './useServerNow';
import { useSosDetails } from './useSosDetails';

/** @param {import('../stores/sosStore').SosAlert} alert */
export function useActiveSos(alert) {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const locationAccess = useSosStore((state) => state.locationAccess);
  const sos = useSafetyState()?.sos;
  const { ride: sosRide, fix } = useSosDetails(alert.rideId);
  const currentRide = useCurrentRide();
  const vehiclePosition = useDriverPosition();
  const now = useServerNow();

  // A trip under way outranks the ride on which the SOS began, such as a replaced driver's.
  const isInTrip = currentRide?.status === 'in_trip';
  const ride = isInTrip ? currentRide : sosRide;
  const vehicle = getSosVehicle(ride) ?? alert.vehicle;
  const location = getSosLocation({ alert, fix, ride, vehiclePosition, now });
  const lookupPosition = location && coarsenPoint(location);
  const nearestPlace = useQuery({
    queryKey: ['safety', 'nearestPlace', lookupPosition],
    queryFn: () => fetchNearestPlace(lookupPosition),
    enabled: location !== null,
    placeholderData: (previousPlace) => previousPlace,
  });

  function openPreparedSms() {
    Linking.openURL(buildSosSmsUrl({ alert, vehicle, location })).catch(() =>
      showToast({ message: t('safety.sms.failed'), tone: 'error' }),
    );
  }

  return {
    teamStatus: getTeamAlertStatus({ alert, sos, isSignedIn, locationAccess }),
    contactStatus: getContactAlertStatus({ alert, sos }),
    vehicle,
    location,
    place: location && nearestPlace.data,
    openPreparedSms,
  };
}
