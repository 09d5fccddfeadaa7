import { StyleSheet, View } from 'react-native';

import { Plate } from '../../../components/ride/Plate';
import { Card, Text } from '../../../components/ui';
import { colors, sizes, spacing } from '../../../theme';
import { getPersonAtRisk, isActiveSos } from '../../../utils/safety/incident';
import { IncidentHeader } from './IncidentHeader';

/** The card that the list and the detail screen share. `map` is optional. */
export function IncidentFrame({ incident, map, caption, children }) {
  return (
    <Card style={[styles.card, isActiveSos(incident) && styles.sosCard]}>
      <IncidentHeader incident={incident} />
      {map}
      <View style={[styles.body, map && styles.bodyBelowMap]}>
        <IncidentTitle incident={incident} caption={caption} />
        {children}
      </View>
    </Card>
  );
}

export function IncidentTitle({ incident, caption }) {
  const { plate } = incident;
  return (
    <>
      <View style={styles.titleRow}>
        <Text variant="heading" style={styles.name}>
          {getPersonAtRisk(incident).name}
        </Text>
        {plate && <Plate isCompact plate={plate} />}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  sosCard: { borderWidth: sizes.borderSelected, borderColor: colors.danger },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  bodyBelowMap: { paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
