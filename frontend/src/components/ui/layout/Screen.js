import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { BannerContext } from './BannerContext';
import { PinnedFooter } from './PinnedFooter';
import { useBottomPadding } from './useBottomPadding';
import { usePullToRefresh } from './usePullToRefresh';
import { useScrollOverflow } from './useScrollOverflow';

const SCROLL_THROTTLE_MS = 50;

/**
 * A full-page layout: header, content and a footer that stays above the keyboard.
 * Pass `isScrollable={false}` when the content is a list that scrolls by itself.
 * `onRefresh` enables pull to refresh and returns a promise.
 */
export function Screen({
  title,
  onBack,
  onRefresh,
  headerContent,
  headerRight,
  footer,
  isScrollable = true,
  hasTabBar = false,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const banner = useContext(BannerContext);
  const paddingBottom = useBottomPadding({ hasTabBar });
  const refreshProps = usePullToRefresh(onRefresh);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md}
        style={styles.fill}
      >
        {(title || onBack || headerContent) && (
          <ScreenHeader title={title} onBack={onBack} content={headerContent} right={headerRight} />
        )}
        {banner && <View style={styles.banner}>{banner}</View>}
        {isScrollable && isScrolled && <Divider style={styles.scrollEdge} />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
            contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={SCROLL_THROTTLE_MS}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <PinnedFooter isContentOverflowing={isScrollable && isOverflowing}>{footer}</PinnedFooter>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScreenHeader({ title, onBack, content, right }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.fill}>{content ?? (title && <Text variant="title">{title}</Text>)}</View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  scrollEdge: { marginBottom: -sizes.border },
  banner: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
});
