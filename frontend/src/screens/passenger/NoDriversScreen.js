import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, Illustration, MapScreen, Skeleton, Text } from '../../components';
import { RideMap } from '../../components/map/RideMap';
import { RideTypeRow } from '../../components/ride/RideTypeRow';
import { useConfig } from '../../hooks/useConfig';
import { useRebooking } from '../../hooks/useRebooking';
import { sizes, spacing } from '../../theme';
import { formatDistance, formatDuration } from '../../utils/format';

export function NoDriversScreen({ navigation, route }) {
  const { ride } = route.params;
  const { t } = useTranslation();
  const { restoreBooking, alternativeOption, isLoadingAlternative } = useRebooking(ride);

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
      renderMap={(bottomInset) => (
        <RideMap fitTo={[ride.pickup]} pickup={ride.pickup} bottomInset={bottomInset} />
      )}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={() => openRideOptions(ride.rideType)}
          />
          <Button
            isCompact
            variant="text"
            label={t('ride.noDrivers.changePickup')}
            onPress={changePickup}
          />
        </>
      }
    >
      <SearchOutcome rideType={ride.rideType} />
      {isLoadingAlternative && <Skeleton height={sizes.rideOption} />}
      {alternativeOption && (
        <AlternativeOption
          option={alternativeOption}
          onPress={() => openRideOptions(alternativeOption.rideType)}
        />
      )}
    </MapScreen>
  );
}

function SearchOutcome({ rideType }) {
  const { t } = useTranslation();
  const config = useConfig();
  const isShortScreen = useWindowDimensions().height < sizes.shortScreenHeight;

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
        {config && (
          <Text color="textSecondary" align="center">
            {t('ride.noDrivers.message', {
              rideType: t(`common.rideType.${rideType}`),
              radius: formatDistance(config.searchRadiusM),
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

function AlternativeOption({ option: { rideType, pickupEtaS, seats, estimatedFare }, onPress }) {
  const { t } = useTranslation();
  const subtitle =
    pickupEtaS === null
      ? t('ride.noDrivers.seats', { count: seats })
      : t('ride.noDrivers.pickupIn', { duration: formatDuration(pickupEtaS) });

  return (
    <Card onPress={onPress} style={styles.alternative}>
      <RideTypeRow
        hasChevron
        rideType={rideType}
        title={t(`ride.noDrivers.tryRideType.${rideType}`)}
        subtitle={subtitle}
        fare={estimatedFare}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  alternative: { minHeight: sizes.rideOption, justifyContent: 'center', padding: spacing.md },
});
