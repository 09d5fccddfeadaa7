import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { phoneAlarm } from '../../src/device/alarm';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

function getPlayer() {
  return createAudioPlayer.mock.results[0].value;
}

describe('phone alarm', () => {
  it('plays in a loop', async () => {
    await phoneAlarm.startSound();

    expect(getPlayer().loop).toBe(true);
    expect(getPlayer().play).toHaveBeenCalledTimes(1);
  });

  it('plays in silent mode', async () => {
    await phoneAlarm.startSound();

    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true });
  });

  it('plays when setting the audio mode fails', async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error('The audio session is busy'));

    await phoneAlarm.startSound();

    expect(getPlayer().play).toHaveBeenCalledTimes(1);
  });

  it('removes the player when it stops, so that a return to the app cannot resume it', async () => {
    await phoneAlarm.startSound();

    phoneAlarm.stopSound();

    expect(getPlayer().remove).toHaveBeenCalledTimes(1);
  });

  it('stays silent when it is stopped before the audio mode is set', async () => {
    const start = phoneAlarm.startSound();

    phoneAlarm.stopSound();
    await start;

    expect(getPlayer().play).not.toHaveBeenCalled();
  });
});
