import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';
import { formatDateTime, formatTime } from '../../utils/format';
import { Badge, Button, Icon, IconCircle, ListRow, ModalSheet, Text, Touchable } from '../ui';

const HIT_SLOP = (sizes.touchTarget - sizes.badge) / 2;

const CHECK_ROWS = [
  { field: 'approvedAt', icon: 'user-check', dateKey: 'ride.checks.approvedOn' },
  { field: 'licenceValidUntil', icon: 'credit-card', dateKey: 'ride.checks.validUntil' },
  { field: 'insuranceValidUntil', icon: 'file-text', dateKey: 'ride.checks.validUntil' },
  { field: 'policeCheckValidUntil', icon: 'shield', dateKey: 'ride.checks.validUntil' },
];

function formatCheckIn({ at, isConfirmed }, t) {
  const time = isToday(at) ? formatTime(at) : formatDateAndTime(at);
  return t(isConfirmed ? 'ride.driver.checkInConfirmed' : 'ride.driver.checkIn', { time });
}

/**
 * The verified badge and the last check-in; a press opens the recorded checks. A ride that an
 * earlier release cached has neither `checkIn` nor `checks`.
 */
export function DriverVerification({ driver }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        hitSlop={HIT_SLOP}
        accessibilityHint={t('ride.checks.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <View style={styles.badgeRow}>
          <Badge
            tone="accent"
            icon="check-decagram"
            label={t('ride.driver.verified')}
            style={styles.badge}
          />
          <Icon name="chevron-right" size={sizes.iconSmall} color="accent" />
        </View>
        {driver.checkIn && (
          <Text variant="caption" color="textSecondary">
            {formatCheckIn(driver.checkIn, t)}
          </Text>
        )}
      </Touchable>
      <ChecksSheet driver={driver} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function ChecksSheet({ driver: { checks, checkIn }, isVisible, onClose }) {
  const { t } = useTranslation();
  const recordedRows = CHECK_ROWS.filter(({ field }) => checks?.[field]);
  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('ride.checks.title')}
      footer={<Button variant="secondary" label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('ride.checks.introduction')}</Text>
      <View>
        {recordedRows.map(({ field, icon, dateKey }) => (
          <ListRow
            key={field}
            leading={<IconCircle name={icon} tone="accent" />}
            title={t(`ride.checks.name.${field}`)}
            subtitle={t(dateKey, { date: formatDateTime(parseISO(checks[field]), 'd MMM yyyy') })}
          />
        ))}
        {checkIn && (
          <ListRow
            leading={<IconCircle name="camera" tone={checkIn.isConfirmed ? 'accent' : 'neutral'} />}
            title={t('ride.checks.selfie')}
            subtitle={t(
              checkIn.isConfirmed ? 'ride.checks.selfieConfirmed' : 'ride.checks.selfieUnconfirmed',
              { time: formatDateAndTime(checkIn.at) },
            )}
          />
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  badgeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  badge: { flexShrink: 1 },
});
