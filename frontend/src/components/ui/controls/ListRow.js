import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from './Touchable';

/** A row with `onPress` shows a chevron unless `trailing` is given. */
export function ListRow({ icon, leading, title, subtitle, trailing, style, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconCircle name={icon} /> : leading}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (isPressable && <Icon name="chevron-right" color="textMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
