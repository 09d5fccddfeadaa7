import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Pill } from '../src/components/ui';
import { useDriverProfile } from '../src/hooks/driver/useDriverProfile';
import { useRouteProgress } from '../src/hooks/ride/useRouteProgress';
import { requestJson } from '../src/services/api/apiClient';
import { queryClient } from '../src/services/api/queryClient';
import { getDevice } from '../src/services/device';
import { postRecentPings } from '../src/services/tracking/tracking';
import { hasEnded, useCurrentRide, useOpenOffer } from '../src/stores/rideStore';
import { useUser } from '../src/stores/sessionStore';
import { showError } from '../src/stores/toastStore';
import { ClockJumpButton, useIsJumpAvailable } from './ClockJumpControl';
import { ControlBar } from './ControlBar';
import { driveAlongPath } from './driveAlongPath';
import { useIsTestAccount } from './useTestAccounts';

/** Sends the test driver a request, shows the passenger's code and moves the vehicle. */
export function TestDriverControl() {
  const user = useUser();
  return user?.role === 'driver' && <DriverControl phone={user.phone} />;
}

function DriverControl({ phone }) {
  const ride = useCurrentRide();
  const isTestAccount = useIsTestAccount(phone);
  if (!isTestAccount) {
    return null;
  }
  return ride && !hasEnded(ride) ? (
    <RideBar key={ride.status} ride={ride} />
  ) : (
    <RequestBar isBusy={Boolean(ride)} />
  );
}

async function requestRide(url) {
  // The simulated passenger books near the driver's stored position.
  await postRecentPings();
  return requestJson({ method: 'post', url });
}

function RequestBar({ isBusy }) {
  const offer = useOpenOffer();
  const isOnline = useDriverProfile().data?.online;
  const request = useMutation({
    mutationFn: requestRide,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showError,
  });
  const isJumpAvailable = useIsJumpAvailable();

  if (!isOnline) {
    return <ControlBar label="Preview: go online to get a test request" />;
  }
  if (isBusy || offer || request.isPending) {
    return <ControlBar label="Preview" />;
  }
  return (
    <ControlBar>
      <Pill label="Send a request" onPress={() => request.mutate('/dev/ride-requests')} />
      {isJumpAvailable ? (
        <ClockJumpButton />
      ) : (
        <Pill label="Book ahead" onPress={() => request.mutate('/dev/scheduled-ride-requests')} />
      )}
    </ControlBar>
  );
}

function RideBar({ ride }) {
  const { data } = useQuery({
    queryKey: ['testRideCode', ride.id],
    queryFn: () => requestJson({ url: `/dev/rides/${ride.id}/code` }),
  });
  // A page reload resets the fake location, so driving resumes from the server's last position.
  const [startPosition] = useState(ride.driverPosition);
  const { remainingRoute } = useRouteProgress(ride, startPosition);

  useEffect(
    () =>
      remainingRoute.length > 1 ? driveAlongPath(getDevice().location, remainingRoute) : undefined,
    [remainingRoute],
  );

  return <ControlBar label={`Preview drives for you. Passenger’s code: ${data?.code ?? '…'}`} />;
}
