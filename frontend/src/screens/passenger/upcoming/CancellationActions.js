import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet, Text } from '../../../components/ui';
import {
  useScheduledRideCancellation,
  useSeriesCancellation,
} from '../../../hooks/scheduling/useUpcomingRides';
import { showToast } from '../../../stores/toastStore';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';

/** Cancels a single ride; or skips an occurrence, or ends its series. */
export function CancellationActions({ scheduledRide: { id, series }, onDone }) {
  const { t } = useTranslation();
  const rideCancellation = useScheduledRideCancellation(id);
  const seriesCancellation = useSeriesCancellation(series?.id);

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('upcoming.freeCancellation')}
      </Text>
      <View style={styles.buttons}>
        <ActionButton
          action={series ? 'skip' : 'cancel'}
          mutation={rideCancellation}
          onDone={onDone}
        />
        {series && (
          <ActionButton action="endSeries" mutation={seriesCancellation} onDone={onDone} />
        )}
      </View>
    </>
  );
}

function ActionButton({ action, mutation, onDone }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    if (mutation.isError) {
      mutation.reset();
    }
    setIsSheetVisible(true);
  }

  function reportSuccess() {
    setIsSheetVisible(false);
    showToast({ message: t(`upcoming.action.${action}.done`) });
    onDone();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t(`upcoming.action.${action}.label`)}
        onPress={openSheet}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t(`upcoming.action.${action}.title`)}
        message={t(`upcoming.action.${action}.message`)}
        errorMessage={getErrorMessage(mutation.error)}
        confirmLabel={t(`upcoming.action.${action}.confirm`)}
        cancelLabel={t(`upcoming.action.${action}.keep`)}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: reportSuccess })}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
