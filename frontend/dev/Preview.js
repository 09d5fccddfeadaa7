import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { queryClient } from '../src/services/api/queryClient';
import { colors } from '../src/theme';
import { ClockJumpControl } from './ClockJumpControl';
import { TestCheckout } from './TestCheckout';
import { TestDriverControl } from './TestDriverControl';
import { TestLogins } from './TestLogins';

const MAX_PHONE_WIDTH = 430;

/** The app at a phone's width, below the development controls. */
export function Preview() {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <QueryClientProvider client={queryClient}>
          <TestLogins />
          <TestDriverControl />
          <ClockJumpControl />
        </QueryClientProvider>
        <App />
        <TestCheckout />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
