import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideLegMap } from '../../../components/ride/RideLegMap';
import { Button, ConfirmSheet, Notice } from '../../../components/ui';
import { useDirections } from '../../../hooks/common/useExternalApps';
import { useOwnProgress } from '../../../hooks/driver/useOwnPosition';
import { spacing } from '../../../theme';
import { RideMapScreen } from '../../ride/RideMapScreen';
import { TrackingNotice } from '../TrackingNotice';
import { PassengerRow } from './PassengerRow';
import { SecondaryActions } from './SecondaryActions';

/**
 * The layout for driving to `destination`.
 *
 * @param {object} props
 * @param {{label: string, isLoading: boolean, errorMessage?: string, onPress: () => void}} props.action
 * @param {object | false} props.confirmation The ConfirmSheet props, while `action` needs confirming.
 * @param {import('react').ReactNode} [props.notice] Shown above the buttons.
 */
export function DrivingLayout({ ride, destination, action, confirmation, notice, children }) {
  const { t } = useTranslation();
  const openDirections = useDirections(destination);
  const { label, isLoading, errorMessage, onPress } = action;

  return (
    <>
      <RideMapScreen
        ride={ride}
        MapComponent={OwnLegMap}
        footer={
          <>
            {notice}
            {errorMessage && !confirmation && <Notice tone="danger" message={errorMessage} />}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                icon="navigation"
                label={t('driver.navigate')}
                onPress={openDirections}
                style={styles.navigation}
              />
              <Button
                label={label}
                isLoading={isLoading}
                onPress={onPress}
                style={styles.mainAction}
              />
            </View>
            <SecondaryActions ride={ride} />
          </>
        }
      >
        {children}
        <TrackingNotice />
        <PassengerRow ride={ride} style={styles.passenger} />
      </RideMapScreen>
      {confirmation && (
        <ConfirmSheet
          isVisible
          cancelLabel={t('driver.keepDriving')}
          isLoading={isLoading}
          errorMessage={errorMessage}
          {...confirmation}
        />
      )}
    </>
  );
}

function OwnLegMap({ ride, ...mapProps }) {
  const { position, progress } = useOwnProgress(ride);
  return <RideLegMap ride={ride} progress={progress} vehicle={position} {...mapProps} />;
}

const styles = StyleSheet.create({
  passenger: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.md },
  navigation: { paddingHorizontal: spacing.lg },
  mainAction: { flex: 1, paddingHorizontal: spacing.sm },
});
