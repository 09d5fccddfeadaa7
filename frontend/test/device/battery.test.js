import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { phoneBattery } from '../../src/device/battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

describe('phone battery', () => {
  it.each([
    [0.149, BatteryState.UNPLUGGED, { percent: 15, isCharging: false }],
    [0.1, BatteryState.CHARGING, { percent: 10, isCharging: true }],
    [-1, BatteryState.UNKNOWN, { percent: null, isCharging: false }],
  ])('reports level %d in state %d as %j', async (batteryLevel, batteryState, expectedStatus) => {
    getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState });

    expect(await phoneBattery.getStatus()).toEqual(expectedStatus);
  });
});
