import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../components/map/RideMap';
import { RideTypeRow } from '../../components/ride/RideTypeRow';
import { Button, Card, Illustration, MapScreen, Skeleton, Text } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { useRebooking } from '../../hooks/booking/useRideBooking';
import { useConfig, useTimeZone } from '../../hooks/common/useConfig';
import { radii, sizes, spacing } from '../../theme';
import { formatDuration, formatRupees } from '../../utils/format';
import { formatServiceTime } from '../../utils/scheduling/serviceTime';
import { RecentRideSosButton } from '../safety/SosButton';
import { StopSharingNotice } from '../safety/StopSharingNotice';
import { ScheduleButton } from './scheduling/ScheduleButtons';

export function NoDriversScreen({ navigation, route }) {
  const { ride } = route.params;
  const { t } = useTranslation();
  const { restoreBooking, alternativeOption, carriedFee, isLoadingAlternative } =
    useRebooking(ride);
  // On a short screen, the label would reach the status bar.
  const pickupMarker = useIsShortScreen() ? { ...ride.pickup, label: null } : ride.pickup;

  function openRideOptions(rideType) {
    restoreBooking(rideType);
    navigation.replace('RideOptions');
  }

  function changePickup() {
    restoreBooking(ride.rideType);
    navigation.replace('PlaceSearch', { field: 'pickup' });
  }

  return (
    <MapScreen
      isMapOptional
      header={<RecentRideSosButton />}
      renderMap={(bottomInset) => (
        <RideMap fitTo={[ride.pickup]} pickup={pickupMarker} bottomInset={bottomInset} />
      )}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => openRideOptions(ride.rideType)}
          />
          <View style={styles.actions}>
            <ScheduleButton
              isCompact
              variant="secondary"
              style={styles.action}
              label={t('scheduling.bookForLater')}
              onSaved={() => openRideOptions(ride.rideType)}
            />
            <Button
              isCompact
              variant="secondary"
              style={styles.action}
              label={t('ride.noDrivers.changePickup')}
              onPress={changePickup}
            />
          </View>
        </>
      }
    >
      <SearchOutcome ride={ride} />
      {isLoadingAlternative && <Skeleton height={sizes.rideOption} style={styles.skeleton} />}
      {alternativeOption && (
        <AlternativeOption
          option={alternativeOption}
          carriedFee={carriedFee}
          onPress={() => openRideOptions(alternativeOption.rideType)}
        />
      )}
      {ride.previousRideId && <StopSharingNotice rideId={ride.id} />}
    </MapScreen>
  );
}

function SearchOutcome({ ride: { rideType, pickupAt } }) {
  const { t } = useTranslation();
  const config = useConfig();
  const timeZone = useTimeZone();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.outcome}>
      <Illustration
        name="noDrivers"
        width={isShortScreen ? sizes.illustrationSmall : sizes.illustration}
      />
      <Text variant="title" align="center">
        {t('ride.noDrivers.title')}
      </Text>
      <View>
        {pickupAt && (
          <Text color="textSecondary" align="center">
            {t('scheduling.noDriverFound', { time: formatServiceTime(pickupAt, timeZone) })}
          </Text>
        )}
        {config && !pickupAt && (
          <Text color="textSecondary" align="center">
            {t('ride.noDrivers.message', {
              rideType: t(`common.rideType.${rideType}`),
              radius: t('common.units.kilometres', { value: config.searchRadiusM / 1000 }),
            })}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {t('ride.noDrivers.noCharge')}
        </Text>
      </View>
    </View>
  );
}

function AlternativeOption({ option, carriedFee, onPress }) {
  const { t } = useTranslation();
  const { rideType, pickupEtaS, estimatedFare } = option;

  function getSubtitle() {
    if (carriedFee > 0) {
      const amounts = { fare: formatRupees(estimatedFare), fee: formatRupees(carriedFee) };
      return t('ride.searching.estimateWithFee', amounts);
    }
    return t('ride.noDrivers.pickupIn', { duration: formatDuration(pickupEtaS) });
  }

  return (
    <Card onPress={onPress} style={styles.alternative}>
      <RideTypeRow
        hasChevron
        rideType={rideType}
        title={t(`ride.noDrivers.tryRideType.${rideType}`)}
        subtitle={getSubtitle()}
        fare={estimatedFare + carriedFee}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  skeleton: { borderRadius: radii.control },
  alternative: { minHeight: sizes.rideOption, justifyContent: 'center', padding: spacing.md },
});
