import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../../../theme';
import { Text } from '../Text';
import { PinnedFooter } from './PinnedFooter';
import { useBottomPadding } from './useBottomPadding';
import { useScrollOverflow } from './useScrollOverflow';

const slideIn = SlideInDown.duration(motion.sheetMs).easing(Easing.ease);

/**
 * A titled sheet over a scrim that fills its parent. `header` stays tappable above the scrim, and
 * `footer` stays visible while the content scrolls.
 */
export function SheetFrame({ title, header, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <View style={styles.uncoveredArea}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {header}
      </View>
      <Animated.View
        entering={slideIn}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, footer && { paddingBottom }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
          {...scrollViewProps}
        >
          <Text variant="title">{title}</Text>
          {children}
        </ScrollView>
        {footer && <PinnedFooter isContentOverflowing={isOverflowing}>{footer}</PinnedFooter>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  uncoveredArea: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
