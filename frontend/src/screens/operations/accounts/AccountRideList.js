import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryItem } from '../../../components/ride/HistoryItem';
import { PagedList } from '../../../components/ui';
import { useAccountRides } from '../../../hooks/operations/useOperationsQueries';
import { hasEnded } from '../../../stores/rideStore';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatDate } from '../../../utils/format';

export function AccountRideList({ userId, cancelCause, ...listProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAccountRides(userId, cancelCause);

  function renderRide({ item: ride }) {
    return (
      <View style={styles.item}>
        <HistoryItem
          ride={ride}
          timeLabel={
            hasEnded(ride)
              ? formatDate(ride.statusTimes.requested)
              : t(`operations.status.${ride.status}`)
          }
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      renderItem={renderRide}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
});
