import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, shadows, spacing } from '../../../theme';
import { Divider } from '../Divider';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from './SheetHandle';
import { useBottomPadding } from './useBottomPadding';

const ANIMATION_CONFIG = { duration: motion.sheetMs, easing: Easing.out(Easing.cubic) };

/**
 * A sheet over a map that is as tall as its content. On a short screen the content scrolls and
 * `footer` stays pinned. `onHeightChange` receives the height of the map area that is covered.
 */
export function MapSheet({ footer, hasTabBar = false, minMapHeight, onHeightChange, children }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding({ hasTabBar });
  const [containerHeight, setContainerHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const maxSheetHeight = containerHeight - insets.top - minMapHeight;
  const sheetHeight = Math.min(SHEET_HANDLE_HEIGHT + contentHeight, maxSheetHeight);
  const isScrollable = SHEET_HANDLE_HEIGHT + contentHeight > maxSheetHeight;
  const coveredHeight = Math.max(0, sheetHeight) + footerHeight;

  useEffect(() => {
    onHeightChange?.(coveredHeight);
  }, [coveredHeight, onHeightChange]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <View
        style={[styles.container, styles.passThrough]}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          // With the default, screen readers treat all of the sheet's children as one element.
          accessible={false}
          accessibilityRole="none"
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={maxSheetHeight > 0 ? maxSheetHeight : undefined}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
        >
          <BottomSheetScrollView
            persistentScrollbar
            contentContainerStyle={styles.content}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        style={[styles.footer, { paddingBottom }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer && isScrollable && <Divider style={styles.scrollEdge} />}
        {footer}
      </View>
    </View>
  );
}

// The library's default background is announced as an adjustable "Bottom Sheet" control.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  container: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  scrollEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.surface,
  },
});
