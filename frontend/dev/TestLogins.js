import { useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Pill, Text } from '../src/components';
import { useSession } from '../src/hooks/useSession';
import { useToast } from '../src/hooks/useToast';
import { requestJson } from '../src/services/apiClient';
import { queryClient } from '../src/services/queryClient';
import { startSession } from '../src/stores/sessionStore';
import { colors, spacing } from '../src/theme';

/** One-tap sign-in to the dev server's test accounts. */
export function TestLogins() {
  return useSession().status === 'signedOut' && <TestLoginBar />;
}

function TestLoginBar() {
  const { showError } = useToast();
  const accounts = useQuery(
    {
      queryKey: ['testAccounts'],
      queryFn: () => requestJson({ url: '/dev/test-accounts' }),
      // The preview can load before the server has started.
      retry: true,
    },
    queryClient,
  );
  const signIn = useMutation(
    {
      mutationFn: (phone) => requestJson({ method: 'post', url: '/dev/sessions', data: { phone } }),
      onSuccess: startSession,
      onError: showError,
    },
    queryClient,
  );

  return (
    <View style={styles.bar}>
      <Text variant="caption" color="textInverseMuted" style={styles.label}>
        {accounts.data ? 'Preview' : 'Waiting for the dev server…'}
      </Text>
      {accounts.data?.map(({ role, phone }) => (
        <Pill key={phone} label={`Test ${role}`} onPress={() => signIn.mutate(phone)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceInverse,
  },
  label: { flex: 1 },
});
