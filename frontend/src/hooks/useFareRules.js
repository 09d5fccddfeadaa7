import { useQuery } from '@tanstack/react-query';

import { fetchFareRules } from '../services/fareRules';

export function useFareRules() {
  return useQuery({ queryKey: ['operations', 'fareRules'], queryFn: fetchFareRules });
}
