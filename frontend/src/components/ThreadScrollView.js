import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Scrolls to the newest message when one arrives and when the keyboard opens. */
export function ThreadScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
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
