import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { fetchNearestPlace } from '../../services/api/places';
import { safetyKeys } from '../../services/api/queryKeys';
import {
  getSosTrackingStatus,
  subscribeToSosTrackingStatus,
} from '../../services/tracking/sosTracking';
import { useCurrentRide, useDriverPosition } from '../../stores/rideStore';
import { useSessionStore } from '../../stores/sessionStore';
import { closeSosScreen, discardSosAlert, useSosStore } from '../../stores/sosStore';
import { showToast } from '../../stores/toastStore';
import { coarsenPoint } from '../../utils/geo';
import {
  buildSosSmsUrl,
  getActiveSosAlert,
  getContactAlerts,
  getSosVehicle,
  getTeamAlertStatus,
  getUnreachedPhones,
} from '../../utils/safety/sos';
import { getSosLocation } from '../../utils/safety/sosLocation';
import { useServerNow } from '../common/useServerClock';
import { useSafetyState } from './useSafetyState';
import { useSosDetails } from './useSosTrigger';

/** @param {import('../../stores/sosStore').SosAlert} alert */
export function useActiveSos(alert) {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const locationAccess = useSosStore((state) => state.locationAccess);
  const sos = useSafetyState()?.sos;
  const { ride: sosRide, fix } = useSosDetails(alert.rideId);
  const currentRide = useCurrentRide();
  const vehiclePosition = useDriverPosition();
  const now = useServerNow();

  // A trip in progress takes precedence over the ride on which the SOS began, such as a replaced driver's.
  const isInTrip = currentRide?.status === 'in_trip';
  const ride = isInTrip ? currentRide : sosRide;
  const vehicle = getSosVehicle(ride) ?? alert.vehicle;
  const location = getSosLocation({ alert, fix, ride, vehiclePosition, now });
  const lookupPosition = location && coarsenPoint(location);
  const nearestPlace = useQuery({
    queryKey: safetyKeys.nearestPlace(lookupPosition),
    queryFn: () => fetchNearestPlace(lookupPosition),
    enabled: location !== null,
    placeholderData: (previousPlace) => previousPlace,
  });
  const contactAlerts = getContactAlerts({ alert, sos });

  function openPreparedSms() {
    const phones = getUnreachedPhones({ alert, contactAlerts });
    Linking.openURL(buildSosSmsUrl({ alert, phones, vehicle, location })).catch(() =>
      showToast({ message: t('safety.sms.failed'), tone: 'error' }),
    );
  }

  return {
    teamStatus: getTeamAlertStatus({ alert, sos, isSignedIn, locationAccess }),
    contactAlerts,
    isSmsOffered:
      contactAlerts.length === 0 || contactAlerts.some(({ status }) => status !== 'sent'),
    vehicle,
    location,
    place: location && nearestPlace.data,
    openPreparedSms,
  };
}

/** Returns the user's active SOS, whichever ride or phone it was raised on, or null. */
export function useActiveSosAlert() {
  const storedAlert = useSosStore((state) => state.alert);
  const user = useSessionStore((state) => state.user);
  const safetyState = useSafetyState();
  return getActiveSosAlert({ storedAlert, safetyState, user });
}

/** Returns the key, under `safety.sos.locationStatus`, of what happens to the phone's position. */
export function useSosTrackingStatus() {
  const hasOpenSos = Boolean(useSafetyState()?.sos);
  const locationAccess = useSosStore((state) => state.locationAccess);
  const status = useSyncExternalStore(subscribeToSosTrackingStatus, getSosTrackingStatus);

  if (locationAccess === 'denied' || locationAccess === 'servicesOff') {
    return locationAccess;
  }
  if (!hasOpenSos) {
    return 'stopped';
  }
  return status === 'sending' && locationAccess === 'background' ? 'sendingInBackground' : status;
}

/** Ends the SOS on this phone when operations resolves it or another phone marks it safe. */
export function useSosResolution() {
  const { t } = useTranslation();
  const safetyState = useSafetyState();
  const isDelivered = useSosStore(({ alert }) => alert?.delivery === 'delivered');
  const isMarkedSafe = useSosStore(({ alert }) => Boolean(alert?.isMarkedSafe));
  const isActive = useActiveSosAlert() !== null;
  const hadSos = useRef(false);

  useEffect(() => {
    const isResolved = safetyState?.sos === null && (hadSos.current || isDelivered);
    hadSos.current = Boolean(safetyState?.sos);
    if (isResolved) {
      showToast({ message: t('safety.sos.resolved') });
    }
  }, [safetyState, isDelivered, t]);

  useEffect(() => {
    if (isActive) {
      return;
    }
    closeSosScreen();
    // An alert that is marked safe stays until that status is delivered.
    if (isDelivered && !isMarkedSafe) {
      discardSosAlert();
    }
  }, [isActive, isDelivered, isMarkedSafe]);
}
