import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text, TextLink } from '../../components';
import { spacing } from '../../theme';

/** The card of a ride, a fee or a refund. It ends with a link to the ride, then `actions`. */
export function RecordCard({ title, caption, badge, rideId, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {caption}
          </Text>
        </View>
        {badge}
      </View>
      {children}
      <View style={styles.footer}>
        <TextLink
          label={t('operations.reports.openRide')}
          onPress={() => navigation.navigate('RideDetail', { rideId })}
          style={styles.link}
        />
        {actions}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1 },
});
