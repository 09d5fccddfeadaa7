import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../theme';

export function Divider({ isVertical = false, style }) {
  return <View style={[styles.divider, isVertical ? styles.vertical : styles.horizontal, style]} />;
}

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: sizes.border },
  vertical: { width: sizes.border },
});
