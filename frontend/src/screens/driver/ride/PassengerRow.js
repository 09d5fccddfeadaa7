import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { ContactIconButtons } from '../../chat/ContactActions';

export function PassengerRow({ ride, style }) {
  const { t } = useTranslation();
  const { firstName } = ride.passenger;
  const fare = formatRupees(ride.estimatedFare + ride.carriedFee);
  const method = t(`common.paymentMethod.${ride.paymentMethod}`);

  return (
    <View style={[styles.row, style]}>
      <Avatar name={firstName} />
      <View accessible style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {firstName}
        </Text>
        {ride.status !== 'in_trip' && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {t('driver.passenger.destination', { area: ride.drop.area })}
          </Text>
        )}
        <Text variant="bodySmall" color="textSecondary">
          {t('driver.passenger.fare', { fare, method })}
        </Text>
      </View>
      <ContactIconButtons ride={ride} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
