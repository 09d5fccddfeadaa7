import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components';
import { HistoryItem } from '../../../components/ride/HistoryItem';
import { useAccountRides } from '../../../hooks/useOperationsData';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatDate } from '../../../utils/format';

export function AccountRideList({ userId, cancelCause, ...listProps }) {
  const navigation = useNavigation();
  const query = useAccountRides(userId, cancelCause);

  function renderRide({ item: ride }) {
    return (
      <View style={styles.item}>
        <HistoryItem
          ride={ride}
          timeLabel={formatDate(ride.statusTimes.requested)}
          onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      errorMessage={query.error && getErrorMessage(query.error)}
      renderItem={renderRide}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
});
