import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  MapScreen,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../components/ui';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';
import { useSharedTrip } from '../../hooks/safety/useSharedTrip';
import { sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { getSosPhase, hasUnresolvedSos } from '../../utils/safety/sharedTrip';
import { RecentRideSosButton } from '../safety/SosButton';
import { EmergencyCallButton } from '../support/EmergencyCallButton';
import { SharedTripDetails } from './SharedTripDetails';
import { SharedTripMap } from './SharedTripMap';
import { SosMap } from './SosMap';

/**
 * Someone else's trip, opened from a share link. It covers the reader's own ride, so it repeats
 * the reader's SOS button.
 */
export function SharedTripScreen({ token, onClose }) {
  const { t } = useTranslation();
  const { trip, isExpired, error, retry } = useSharedTrip(token);
  const isSosActive = !isExpired && getSosPhase(trip) === 'active';
  const footer = isSosActive ? <SosCallButton /> : <EmergencyCallButton />;
  const screenProps = { onBack: onClose, footer };

  if (!isExpired && (trip?.progress || trip?.position || trip?.sos?.location)) {
    const TripMap = hasUnresolvedSos(trip) ? SosMap : SharedTripMap;
    return (
      <MapScreen
        {...screenProps}
        header={<RecentRideSosButton />}
        renderMap={(bottomInset) => <TripMap trip={trip} bottomInset={bottomInset} />}
      >
        <SharedTripDetails trip={trip} isReconnecting={Boolean(error)} />
      </MapScreen>
    );
  }
  return (
    <Screen
      {...screenProps}
      title={t('sharing.viewer.title')}
      headerRight={<RecentRideSosButton />}
    >
      <ContentWithoutMap trip={trip} isExpired={isExpired} error={error} onRetry={retry} />
    </Screen>
  );
}

function SosCallButton() {
  const { t } = useTranslation();
  const { number, openDialler } = useEmergencyCall();
  return (
    <Button
      variant="danger"
      isEmergency
      icon="phone"
      label={t('sharing.sos.call', { number })}
      onPress={openDialler}
    />
  );
}

function ContentWithoutMap({ trip, isExpired, error, onRetry }) {
  const { t } = useTranslation();
  if (isExpired) {
    return (
      <EmptyState
        illustration="noDrivers"
        title={t('sharing.viewer.expiredTitle')}
        message={t('sharing.viewer.expiredMessage')}
      />
    );
  }
  if (trip) {
    return (
      <Card style={styles.card}>
        <SharedTripDetails trip={trip} isReconnecting={Boolean(error)} />
      </Card>
    );
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <>
      <Skeleton height={sizes.mapPreviewHeight} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
