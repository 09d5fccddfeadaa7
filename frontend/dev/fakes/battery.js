/** @returns {import('../../src/services/device').BatteryAdapter} */
export function createFakeBattery({ percent = 100, isCharging = false } = {}) {
  return { getStatus: async () => ({ percent, isCharging }) };
}
