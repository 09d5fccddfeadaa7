import { pressButton, pressByRole } from './interactions';

/** Opens the list of past rides, which a driver reaches through Earnings. */
export async function openHistory(user) {
  if (user.role === 'driver') {
    await pressByRole('tab', 'Earnings');
    await pressButton('Rides');
  } else {
    await pressByRole('tab', 'Rides');
  }
}
