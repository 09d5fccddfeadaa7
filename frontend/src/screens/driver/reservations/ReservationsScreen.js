import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, FilterPills, PagedList, Screen } from '../../../components/ui';
import { useSingleSelection } from '../../../hooks/common/useSelection';
import { useDriverScheduledRides } from '../../../hooks/driver/useReservations';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { ReservationCard } from './ReservationCard';
import { ReservationSheet } from './ReservationSheet';

const FILTERS = ['open', 'reserved'];

export function ReservationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useSingleSelection(route.params?.filter ?? 'open');
  // Not in the card: a refetch can remove the card while its sheet is open.
  const [selectedRide, setSelectedRide] = useState(null);
  const isReserved = filter === 'reserved';
  const query = useDriverScheduledRides({ isReserved });

  return (
    <Screen
      title={t('reservations.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={(value) => t(`reservations.list.${value}.title`)}
        onSelect={setFilter}
      />
      <PagedList
        key={filter}
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="emptyHistory"
            title={t(`reservations.list.${filter}.emptyTitle`)}
            message={t(`reservations.list.${filter}.emptyMessage`)}
            actionLabel={t('reservations.showOpenRides')}
            onAction={isReserved ? () => setFilter('open') : undefined}
          />
        }
        renderItem={({ item }) => (
          <ReservationCard ride={item} onSelect={() => setSelectedRide(item)} />
        )}
      />
      {selectedRide && (
        <ReservationSheet ride={selectedRide} onClose={() => setSelectedRide(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
