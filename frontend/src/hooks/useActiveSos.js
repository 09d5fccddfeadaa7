import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { fetchNearestPlace } from '../services/places';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { coarsenPoint } from '../utils/geo';
import { buildSosSmsUrl, getContactAlertStatus, getTeamAlertStatus } from '../utils/sos';
import { useSafetyState } from './useSafetyState';
import { useSosDetails } from './useSosDetails';

/** @param {import('../stores/sosStore').SosAlert} alert */
export function useActiveSos(alert) {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const sos = useSafetyState()?.sos;
  const details = useSosDetails(alert.rideId);
  const vehicle = alert.vehicle ?? details.vehicle;
  const position = details.position ?? alert.position;
  const lookupPosition = position && coarsenPoint(position);
  const nearestPlace = useQuery({
    queryKey: ['safety', 'nearestPlace', lookupPosition],
    queryFn: () => fetchNearestPlace(lookupPosition),
    enabled: position !== null,
    placeholderData: (previousPlace) => previousPlace,
  });

  function openPreparedSms() {
    Linking.openURL(buildSosSmsUrl({ contact: alert.contact, vehicle, position })).catch(() =>
      showToast({ message: t('safety.sms.failed'), tone: 'error' }),
    );
  }

  return {
    teamStatus: getTeamAlertStatus({ alert, sos, isSignedIn }),
    contactStatus: getContactAlertStatus({ alert, sos }),
    vehicle,
    position,
    place: nearestPlace.data,
    openPreparedSms,
  };
}
