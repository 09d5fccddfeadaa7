import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A star beside `score`, with an optional `caption` before it. */
export function StarScore({ score, caption }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {caption && (
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      )}
      <Icon name="star" size={sizes.iconSmall} />
      <Text variant="bodySmallStrong" aria-label={t('ride.driver.rating', { rating: score })}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
