import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { formatRouteSummary, formatRupees } from '../../../utils/format';
import { formatFieldValue, listChangedFields } from '../../../utils/payment/fareRuleFields';
import { ValueRow } from '../../ride/ValueRow';

export function FareChangeSummary({ proposal: { rule, values, sample } }) {
  const { t } = useTranslation();
  const trip = formatRouteSummary(sample.distanceM, sample.durationS);

  return (
    <>
      <Card isMuted style={styles.card}>
        <Text variant="bodySmallStrong" color="textSecondary">
          {t('fares.confirm.sample', { trip })}
        </Text>
        <View style={styles.fares}>
          <SampleFare
            label={t('fares.confirm.before')}
            fare={sample.currentFare}
            color="textSecondary"
          />
          <Icon name="arrow-right" color={colors.textSecondary} />
          <SampleFare label={t('fares.confirm.after')} fare={sample.proposedFare} />
        </View>
      </Card>
      <View>
        {listChangedFields(rule, values).map((field) => (
          <ValueRow
            key={field}
            label={t(`fares.fields.${field}`)}
            value={t('fares.confirm.change', {
              before: formatFieldValue(field, rule),
              after: formatFieldValue(field, values),
            })}
          />
        ))}
      </View>
    </>
  );
}

function SampleFare({ label, fare, color }) {
  const amount = formatRupees(fare);
  return (
    <View accessible aria-label={`${label}, ${amount}`}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="display" color={color}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fares: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
});
