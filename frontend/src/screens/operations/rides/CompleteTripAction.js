import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  ErrorState,
  ModalSheet,
  Notice,
  SkeletonRows,
  Text,
  TextField,
} from '../../../components/ui';
import {
  useCompletionForm,
  useCompletionQuote,
} from '../../../hooks/operations/useOperationsDecisions';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRouteSummary, formatRupees } from '../../../utils/format';
import { CardButton } from '../RecordCard';

export function CompleteTripAction({ ride }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CardButton
        label={t('operations.actions.completeRide.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <CompletionSheet ride={ride} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function CompletionSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const { data: quote, error, isPending, refetch } = useCompletionQuote(ride.id);
  const title = t('operations.actions.completeRide.title', { name: ride.passenger.firstName });

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      {isPending && <SkeletonRows />}
      {!quote && error && (
        <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />
      )}
      {quote && (
        <CompletionForm
          rideId={ride.id}
          quote={quote}
          refetchQuote={refetch}
          onCompleted={onClose}
        />
      )}
      <Button isCompact label={t('common.cancel')} variant="text" onPress={onClose} />
    </ModalSheet>
  );
}

function CompletionForm({ rideId, quote, refetchQuote, onCompleted }) {
  const { t } = useTranslation();
  const form = useCompletionForm({ rideId, quote, refetchQuote, onCompleted });
  const isValid = form.fareError === null;

  return (
    <>
      <QuoteCard quote={quote} />
      <TextField
        selectTextOnFocus
        label={t('operations.actions.completeRide.fare')}
        inputMode="decimal"
        value={form.fareText}
        error={form.fareError}
        onChangeText={form.setFareText}
      />
      {quote.carriedFee > 0 && (
        <Notice
          icon="info"
          message={t('operations.actions.completeRide.carriedFee', {
            amount: formatRupees(quote.carriedFee),
          })}
        />
      )}
      {form.sendError && <Notice tone="danger" message={form.sendError} />}
      <Button
        label={t('operations.actions.completeRide.confirm')}
        trailingLabel={isValid ? formatRupees(form.fare + quote.carriedFee) : undefined}
        disabled={!isValid}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
    </>
  );
}

function QuoteCard({ quote }) {
  const { t } = useTranslation();
  return (
    <Card isMuted style={styles.card}>
      <View style={styles.amountRow}>
        <Text variant="amount">{formatRupees(quote.fare)}</Text>
        <Text variant="bodySmallStrong" color="textSecondary">
          {formatRouteSummary(quote.distanceM, quote.durationS)}
        </Text>
      </View>
      {quote.isDistanceEstimated ? (
        <Notice tone="accent" message={t('operations.actions.completeRide.estimated')} />
      ) : (
        <Notice icon="navigation" message={t('operations.actions.completeRide.measured')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
