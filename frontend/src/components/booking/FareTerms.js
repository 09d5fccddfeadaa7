import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { describeCarriedFee } from '../../utils/payment/payment';
import { listTariffCharges } from '../../utils/payment/tariffCharges';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

function getScheduleContext(schedule) {
  if (!schedule) {
    return undefined;
  }
  return schedule.weekdays ? 'weekly' : 'scheduled';
}

/** The terms that the passenger accepts by booking. `option.maximumFare` excludes `carriedFee`. */
export function FareTerms({ option, carriedFee, carriedFeeSince, schedule, onOpenFees }) {
  const { t } = useTranslation();
  const hasCarriedFee = carriedFee > 0;
  const maximumMessage = t(
    hasCarriedFee ? 'booking.options.maximumFareWithFee' : 'booking.options.maximumFare',
    {
      amount: formatRupees(option.maximumFare + carriedFee),
      context: getScheduleContext(schedule),
    },
  );

  return (
    <Card isMuted onPress={hasCarriedFee ? onOpenFees : undefined} style={styles.card}>
      {hasCarriedFee && (
        <View style={styles.row}>
          <Text variant="fareRow" color="textSecondary" style={styles.fill}>
            {describeCarriedFee(carriedFeeSince)}
          </Text>
          <Text variant="fareRowStrong">+ {formatRupees(carriedFee)}</Text>
          <Icon name="chevron-right" size={sizes.iconSmall} color="textMuted" />
        </View>
      )}
      <Notice tone="accent" icon="shield-check" message={maximumMessage} />
      {schedule?.weekdays && (
        <Text variant="caption" color="textSecondary">
          {t('scheduling.confirmation.seriesPrices')}
        </Text>
      )}
      <TariffCharges quote={option} />
    </Card>
  );
}

/** Renders nothing for a tariff without optional charges. */
export function TariffCharges({ quote }) {
  const charges = listTariffCharges(quote);
  if (charges.length === 0) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary">
      {charges.join('\u00A0· ')}
    </Text>
  );
}

/**
 * Same height as FareTerms without a fee, so that the sheet does not resize when the quote loads.
 */
export function FareTermsSkeleton() {
  return <Skeleton height={sizes.pill} style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  skeleton: { borderRadius: radii.control },
  fill: { flex: 1 },
});
