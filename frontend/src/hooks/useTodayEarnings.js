import { useQuery } from '@tanstack/react-query';

import { fetchTodayEarnings } from '../services/driver';

export function useTodayEarnings() {
  return useQuery({ queryKey: ['driver', 'earnings', 'today'], queryFn: fetchTodayEarnings });
}
