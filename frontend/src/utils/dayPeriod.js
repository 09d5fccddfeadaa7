const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** @returns {'morning' | 'afternoon' | 'evening'} In the phone's time zone. */
export function getDayPeriod(time) {
  const hour = new Date(time).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}
