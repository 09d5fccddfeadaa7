import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, IconButton, Text, VehicleImage } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';
import { formatFieldValue, listActiveFields } from '../../../utils/payment/fareRuleFields';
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
      {listActiveFields(rule).map((field) => (
        <ValueRow
          key={field}
          label={t(`fares.fields.${field}`)}
          value={formatFieldValue(field, rule)}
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
