import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Divider } from '../Divider';

/** The actions below scrolling content. `isContentOverflowing` adds a divider above them. */
export function PinnedFooter({ isContentOverflowing, children }) {
  return (
    <View style={styles.footer}>
      {isContentOverflowing && <Divider style={styles.scrollEdge} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  scrollEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
});
