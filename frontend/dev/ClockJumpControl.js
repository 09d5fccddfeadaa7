import { useMutation, useQuery } from '@tanstack/react-query';

import { Pill } from '../src/components/ui';
import { requestJson } from '../src/services/api/apiClient';
import { queryClient } from '../src/services/api/queryClient';
import { hasEnded, useCurrentRide } from '../src/stores/rideStore';
import { useUser } from '../src/stores/sessionStore';
import { showError } from '../src/stores/toastStore';
import { ControlBar } from './ControlBar';
import { useIsTestAccount } from './useTestAccounts';

const POLL_INTERVAL_MS = 2000;

/** Lets the test passenger move the server's clock to the next scheduled ride. */
export function ClockJumpControl() {
  const user = useUser();
  const ride = useCurrentRide();
  const isTestAccount = useIsTestAccount(user?.phone);
  const isIdle = !ride || hasEnded(ride);
  return isTestAccount && user.role === 'passenger' && isIdle && <PassengerBar />;
}

function PassengerBar() {
  return (
    useIsJumpAvailable() && (
      <ControlBar label="Preview">
        <ClockJumpButton />
      </ControlBar>
    )
  );
}

export function useIsJumpAvailable() {
  const { data } = useQuery({
    queryKey: ['testClockJump'],
    queryFn: () => requestJson({ url: '/dev/clock/jump' }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return Boolean(data?.isAvailable);
}

export function ClockJumpButton() {
  const jump = useMutation({
    mutationFn: () => requestJson({ method: 'post', url: '/dev/clock/jump' }),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showError,
  });
  return !jump.isPending && <Pill label="Jump to the ride" onPress={() => jump.mutate()} />;
}
