import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, PagedList, Screen, Text } from '../../components/ui';
import { useFees } from '../../hooks/payment/useFees';
import { useRidesAwaitingPayment } from '../../hooks/payment/useRidePayment';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { PaymentDueNotice } from '../ride/PaymentDueNotice';
import { DisputeSheet } from './fees/DisputeSheet';
import { FeeCard } from './fees/FeeCard';

export function FeesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFees();
  const dueRides = useRidesAwaitingPayment();
  const [disputedFee, setDisputedFee] = useState(null);
  const hasFees = query.data?.pages[0].items.length > 0;

  return (
    <Screen isScrollable={false} title={t('payment.fee.title')} onBack={() => navigation.goBack()}>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        ListHeaderComponent={
          <View style={styles.list}>
            {dueRides.map((ride) => (
              <PaymentDueNotice key={ride.id} ride={ride} />
            ))}
            {hasFees && <Text color="textSecondary">{t('payment.fee.intro')}</Text>}
          </View>
        }
        emptyState={
          dueRides.length === 0 && (
            <EmptyState
              illustration="emptyHistory"
              title={t('payment.fee.emptyTitle')}
              message={t('payment.fee.emptyMessage')}
            />
          )
        }
        renderItem={({ item: fee }) => <FeeCard fee={fee} onDispute={() => setDisputedFee(fee)} />}
        contentContainerStyle={styles.list}
      />
      {disputedFee && <DisputeSheet fee={disputedFee} onClose={() => setDisputedFee(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
