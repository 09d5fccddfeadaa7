import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { RideTypeRow } from './RideTypeRow';
import { RouteStops } from './RouteStops';

/** The ride type, fare and stops of a ride or a scheduled ride. */
export function RideSummaryCard({ ride }) {
  const { t } = useTranslation();
  const rideTypeName = t(`common.rideType.${ride.rideType}`);
  const paymentMethodName = t(`common.paymentMethod.${ride.paymentMethod}`);
  const fareNote =
    ride.carriedFee > 0
      ? t('ride.searching.estimateWithFee', {
          fare: formatRupees(ride.estimatedFare),
          fee: formatRupees(ride.carriedFee),
        })
      : t('ride.searching.estimate');

  return (
    <Card style={styles.card}>
      <RideTypeRow
        rideType={ride.rideType}
        title={`${rideTypeName} · ${paymentMethodName}`}
        subtitle={fareNote}
        fare={ride.estimatedFare + ride.carriedFee}
      />
      <Divider />
      <RouteStops pickup={{ title: ride.pickup.label }} drop={{ title: ride.drop.label }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
