import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Notice, Text } from '../../../components';
import { useBatteryHandover } from '../../../hooks/useBatteryHandover';
import { spacing } from '../../../theme';

/** A card, because a modal sheet would block SOS. */
export function LowBatteryOffer({ rideId }) {
  const { t } = useTranslation();
  const handover = useBatteryHandover(rideId);
  const { percent, contactName: name } = handover;

  if (!handover.isOffered) {
    return null;
  }
  return (
    <Card isMuted style={styles.card}>
      <View style={styles.row}>
        <Icon name="battery" color="danger" />
        <Text role="alert" variant="label" style={styles.fill}>
          {t('sharing.battery.title', { percent })}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {name ? t('sharing.battery.offerWithContact', { name }) : t('sharing.battery.offer')}
      </Text>
      {handover.errorMessage && <Notice tone="danger" message={handover.errorMessage} />}
      <View style={styles.row}>
        <Button
          isCompact
          variant="secondary"
          label={t('sharing.battery.dismiss')}
          onPress={handover.dismissOffer}
        />
        <Button
          isCompact
          label={t(name ? 'sharing.battery.acceptWithContact' : 'sharing.battery.accept')}
          isLoading={handover.isSending}
          onPress={handover.acceptOffer}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
