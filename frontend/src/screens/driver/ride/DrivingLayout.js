import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, MapScreen, Notice } from '../../../components';
import { RideLegMap } from '../../../components/ride/RideLegMap';
import { useDirections } from '../../../hooks/useDirections';
import { spacing } from '../../../theme';
import { SosButton } from '../../safety/SosButton';
import { TrackingNotice } from '../TrackingNotice';
import { PassengerRow } from './PassengerRow';
import { SecondaryActions } from './SecondaryActions';

/** The screen of a driver on her way to `destination`. `action` holds the main button's props. */
export function DrivingLayout({
  ride,
  position,
  progress,
  destination,
  action,
  errorMessage,
  children,
}) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const openDirections = useDirections(destination);

  return (
    <MapScreen
      header={<SosButton rideId={ride.id} />}
      renderMap={(bottomInset) => (
        <RideLegMap
          ref={mapRef}
          ride={ride}
          progress={progress}
          vehicle={position}
          bottomInset={bottomInset}
        />
      )}
      onRecenter={() => mapRef.current.recenter()}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="navigation"
              label={t('driver.navigate')}
              onPress={openDirections}
            />
            <Button {...action} style={styles.mainAction} />
          </View>
          <SecondaryActions ride={ride} />
        </>
      }
    >
      {children}
      <TrackingNotice />
      <View>
        <Divider style={styles.divider} />
        <PassengerRow ride={ride} />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  mainAction: { flex: 1 },
  divider: { marginVertical: spacing.xs },
});
