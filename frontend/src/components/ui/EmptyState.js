import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Button } from './controls/Button';
import { Illustration } from './Illustration';
import { useIsShortScreen } from './layout/useIsShortScreen';
import { Text } from './Text';

export function EmptyState({ illustration, title, message, actionLabel, onAction }) {
  const width = useIsShortScreen() ? sizes.illustrationMedium : sizes.illustration;
  return (
    <View style={styles.state}>
      {illustration && (
        <Illustration name={illustration} width={width} style={styles.illustration} />
      )}
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: { marginBottom: spacing.sm },
  action: { minWidth: sizes.emptyStateAction, marginTop: spacing.lg },
});
