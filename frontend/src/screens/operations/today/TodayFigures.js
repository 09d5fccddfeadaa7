import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatDuration, formatRupees } from '../../../utils/format';

const NO_VALUE = '–';

export function TodayFigures({ today: { rideCount, servedShare, medianWaitS, takings } }) {
  const { t } = useTranslation();
  const figures = {
    rides: String(rideCount),
    takings: formatRupees(takings),
    served: servedShare === null ? NO_VALUE : `${Math.round(servedShare * 100)}%`,
    wait: medianWaitS === null ? NO_VALUE : formatDuration(medianWaitS),
  };

  return (
    <View style={styles.grid}>
      {Object.entries(figures).map(([name, value]) => {
        const label = t(`today.figures.${name}`);
        return (
          <Card key={name} isMuted accessible aria-label={`${label}: ${value}`} style={styles.tile}>
            <Text variant="title">{value}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
});
