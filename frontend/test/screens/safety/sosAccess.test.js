import { screen, userEvent, within } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';

import { pressButton } from '../../support/interactions';
import { raiseSos, renderTrip } from '../../support/sos';

function getOpenSheet() {
  return screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
}

it('offers SOS above an open sheet', async () => {
  await renderTrip();
  await pressButton('Cancel ride');

  await userEvent.press(within(getOpenSheet()).getByRole('button', { name: 'SOS' }));

  expect(await screen.findByRole('button', { name: 'Call 112 and send alert' })).toBeOnTheScreen();
  expect(getOpenSheet()).toBeUndefined();
});

it('plays a heavy haptic when SOS is raised', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { device } = await renderTrip();

  await raiseSos();

  expect(device.haptics.playHeavyImpact).toHaveBeenCalledTimes(1);
});
