import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { advanceTime } from '../../support/timers';

describe('driver’s location task', () => {
  it('is restarted with a warning after 90 s without a position', async () => {
    const { device } = await renderDriverApp();
    await screen.findByText('You’re online');
    await advanceTime(1000);
    await device.location.stopUpdates();
    const startUpdates = jest.spyOn(device.location, 'startUpdates').mockResolvedValue();

    jest.setSystemTime(Date.now() + 90_000);
    await advanceTime(5000);

    expect(screen.getByText(/We can’t see your location/)).toBeOnTheScreen();
    expect(startUpdates).toHaveBeenCalledTimes(1);
  });
});
