import { BatteryState, getPowerStateAsync } from 'expo-battery';

/** @type {import('../services/device').BatteryAdapter} */
export const phoneBattery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // A phone that cannot report its level returns -1.
      percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: batteryState === BatteryState.CHARGING,
    };
  },
};
