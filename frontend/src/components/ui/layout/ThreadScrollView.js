import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * Scrolls to the newest message when one arrives and when the keyboard opens.
 * `onRefresh` enables pull to refresh and returns a promise.
 */
export function ThreadScrollView({ onRefresh, children }) {
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.thread}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xs },
});
