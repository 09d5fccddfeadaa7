import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { accountKeys } from './queryKeys';

const MAX_RETRY_COUNT = 1;

// The default is a timer. Android pauses timers in the background, where a result must still reach
// the hook that announces it, such as a safety check.
notifyManager.setScheduler(queueMicrotask);

// A timeout has already cost at least 10 s, so the screen offers Retry instead of waiting again.
export function shouldRetryRequest(retryCount, error) {
  return retryCount < MAX_RETRY_COUNT && error.isTransient === true && error.code !== 'timeout';
}

// The refusal can arrive before the event that announces the suspension.
function refetchAccountIfSuspended(error) {
  if (error.code === 'account_suspended') {
    queryClient.invalidateQueries({ queryKey: accountKeys.all });
  }
}

// networkMode 'always': a phone can report offline on a working connection, and a paused mutation
// would be sent later, when its consequences may have changed.
export const queryClient = new QueryClient({
  mutationCache: new MutationCache({ onError: refetchAccountIfSuspended }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: shouldRetryRequest },
    mutations: { networkMode: 'always' },
  },
});
