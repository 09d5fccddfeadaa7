import { renderHook } from '@testing-library/react-native';

import { useCountdown } from '../../src/hooks/common/useServerClock';
import { getServerNow } from '../../src/utils/serverClock';
import { advanceTime } from '../support/timers';

describe('useCountdown', () => {
  it('stops rendering once it reaches zero', async () => {
    const deadline = new Date(getServerNow() + 2000).toISOString();
    const useObservedCountdown = jest.fn(useCountdown);
    const { result } = renderHook(() => useObservedCountdown(deadline));
    await advanceTime(2000);
    useObservedCountdown.mockClear();

    await advanceTime(10_000);

    expect(result.current).toBe(0);
    expect(useObservedCountdown).not.toHaveBeenCalled();
  });
});
