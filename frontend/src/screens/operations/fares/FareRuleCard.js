import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconButton, Text, VehicleImage } from '../../../components/ui';
import { FARE_FIELDS } from '../../../hooks/operations/useFareRules';
import { sizes, spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { ValueRow } from '../../ride/ValueRow';
import { FareRuleSheet } from './FareRuleSheet';

export function FareRuleCard({ rule }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const type = t(`common.rideType.${rule.rideType}`);

  return (
    <Card>
      <View style={styles.row}>
        <VehicleImage rideType={rule.rideType} width={sizes.vehicleImageSmall} />
        <Text role="heading" variant="heading" style={styles.fill}>
          {type}
        </Text>
        <IconButton
          icon="edit-2"
          label={t('fares.edit', { type })}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <Divider style={styles.divider} />
      {FARE_FIELDS.map((field) => (
        <ValueRow
          key={field}
          label={t(`fares.fields.${field}`)}
          value={formatRupees(rule[field])}
        />
      ))}
      {isEditing && <FareRuleSheet rule={rule} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  divider: { marginTop: spacing.md, marginBottom: spacing.sm },
});
