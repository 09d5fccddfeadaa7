import { useMutation } from '@tanstack/react-query';

import { Pill } from '../src/components/ui';
import { requestJson } from '../src/services/api/apiClient';
import { startSession, useSessionStore } from '../src/stores/sessionStore';
import { showError } from '../src/stores/toastStore';
import { ControlBar } from './ControlBar';
import { useTestAccounts } from './useTestAccounts';

/** One-tap sign-in to the dev server's test accounts. */
export function TestLogins() {
  return useSessionStore().status === 'signedOut' && <TestLoginBar />;
}

function TestLoginBar() {
  const accounts = useTestAccounts();
  const signIn = useMutation({
    mutationFn: (phone) => requestJson({ method: 'post', url: '/dev/sessions', data: { phone } }),
    onSuccess: startSession,
    onError: showError,
  });

  return (
    <ControlBar label={accounts ? null : 'Waiting for the dev server…'}>
      {accounts?.map(({ role, phone }) => (
        <Pill key={phone} label={`Test ${role}`} onPress={() => signIn.mutate(phone)} />
      ))}
    </ControlBar>
  );
}
