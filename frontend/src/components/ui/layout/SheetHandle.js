import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});

export const SHEET_HANDLE_HEIGHT = spacing.sm + sizes.sheetHandleHeight + spacing.md;
