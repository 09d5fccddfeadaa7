import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ConfirmSheet, Icon, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useBatteryHandover } from '../../../hooks/safety/useBatteryHandover';
import { radii, sizes, spacing } from '../../../theme';
import { formatNameList } from '../../../utils/safety/emergencyContact';

const HIT_SLOP = (sizes.touchTarget - sizes.pill) / 2;

function getAcceptLabelKey(contactCount) {
  if (contactCount === 0) {
    return 'sharing.battery.accept';
  }
  return contactCount === 1
    ? 'sharing.battery.acceptWithContact'
    : 'safety.battery.acceptWithContacts';
}

/** A row that opens the offer. An automatic sheet would cover the plate and the ride code. */
export function LowBatteryOffer({ rideId }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handover = useBatteryHandover(rideId);
  const { isOffered, percent, contactNames } = handover;
  const name = formatNameList(contactNames);
  const title = t('sharing.battery.title', { percent });
  useAnnouncement(isOffered && title);

  if (!isOffered) {
    return null;
  }
  return (
    <>
      <Card isMuted hitSlop={HIT_SLOP} onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Icon name="battery" color="danger" />
        <Text variant="bodySmallStrong" style={styles.prompt}>
          {t('sharing.battery.prompt', { percent })}
        </Text>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={title}
        message={t(name ? 'sharing.battery.offerWithContact' : 'sharing.battery.offer', { name })}
        errorMessage={handover.errorMessage}
        confirmLabel={t(getAcceptLabelKey(contactNames.length))}
        cancelLabel={t('sharing.battery.dismiss')}
        isLoading={handover.isSending}
        onConfirm={handover.acceptOffer}
        onCancel={handover.dismissOffer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.compact,
  },
  prompt: { flex: 1 },
});
