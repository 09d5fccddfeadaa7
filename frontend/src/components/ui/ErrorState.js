import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { TextLink } from './controls/TextLink';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

/** A failed request with a retry. `isCompact` fits it inside a sheet or below a list. */
export function ErrorState({ title, message, onRetry, isCompact = false }) {
  const { t } = useTranslation();

  if (!isCompact) {
    return (
      <EmptyState
        illustration="offline"
        title={title ?? t('common.errorTitle')}
        message={message}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  }

  return (
    <Card isMuted style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </View>
      {onRetry && <TextLink label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
