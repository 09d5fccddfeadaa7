import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** `step` counts from 1. */
export function StepProgress({ step, stepCount }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <ProgressBar key={index} progress={index < step ? 1 : 0} style={styles.segment} />
        ))}
      </View>
      <Text variant="captionStrong" color="textSecondary">
        {t('common.stepOf', { step, stepCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
});
