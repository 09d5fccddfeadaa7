import { useQuery } from '@tanstack/react-query';

import { fetchDriverProfile } from '../services/driver';

export const DRIVER_PROFILE_KEY = ['driver', 'profile'];

export function useDriverProfile() {
  return useQuery({ queryKey: DRIVER_PROFILE_KEY, queryFn: fetchDriverProfile });
}
