import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ErrorState,
  IconButton,
  ListRow,
  ModalSheet,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { SheetButton } from '../../components/ui/layout/SheetButton';
import { useRideHistory } from '../../hooks/ride/useRide';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { LinkedRideRow, RideRow } from './RideRow';

/** The optional ride of a new ticket. `onChange` receives a ride's ID, or undefined. */
export function RideField({ rideId, onChange }) {
  const { t } = useTranslation();

  function renderSheet(closeSheet) {
    // The chosen ride's row replaces the button, which unmounts the sheet.
    return (
      <ModalSheet isVisible title={t('support.ride.choose')} onClose={closeSheet}>
        <RecentRides onSelect={(ride) => onChange(ride.id)} />
      </ModalSheet>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="bodySmallStrong">{t('support.ride.label')}</Text>
      <Card style={styles.card}>
        {rideId ? (
          <LinkedRideRow
            rideId={rideId}
            trailing={
              <IconButton
                icon="x"
                label={t('support.ride.remove')}
                onPress={() => onChange(undefined)}
              />
            }
          />
        ) : (
          <SheetButton
            ButtonComponent={ListRow}
            icon="clock"
            title={t('support.ride.choose')}
            renderSheet={renderSheet}
          />
        )}
      </Card>
    </View>
  );
}

function RecentRides({ onSelect }) {
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useRideHistory('all');
  if (isPending) {
    return <SkeletonRows />;
  }
  if (!data) {
    return <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />;
  }

  const { items: rides, nextCursor } = data.pages[0];
  return (
    <View>
      {rides.map((ride) => (
        <RideRow key={ride.id} ride={ride} onPress={() => onSelect(ride)} />
      ))}
      {rides.length === 0 && <Text color="textSecondary">{t('support.ride.none')}</Text>}
      {nextCursor && <Text color="textSecondary">{t('support.ride.older')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
});
