import { useQuery } from '@tanstack/react-query';

import { fetchUser } from '../services/account';
import { applyUser } from '../stores/sessionStore';

async function refreshUser() {
  applyUser(await fetchUser());
  // The data goes to the session store; the query only schedules and retries the requests.
  return null;
}

/** Reloads the session's user when the topic `account` changes or the app returns to the front. */
export function useUserSync() {
  useQuery({
    queryKey: ['account', 'user'],
    queryFn: refreshUser,
    // The session starts with a fresh user.
    initialData: null,
    refetchOnMount: false,
  });
}
