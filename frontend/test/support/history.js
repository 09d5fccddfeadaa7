import { pressByRole } from './operations';

/** Opens the list of past rides, which a driver reaches through Earnings. */
export async function openHistory(user) {
  if (user.role === 'driver') {
    await pressByRole('tab', 'Earnings');
    await pressByRole('button', 'Rides');
  } else {
    await pressByRole('tab', 'Rides');
  }
}
