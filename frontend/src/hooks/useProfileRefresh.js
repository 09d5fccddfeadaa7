import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that reloads the user, her saved places and her driver profile. */
export function useProfileRefresh() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ['account'] }),
      queryClient.invalidateQueries({ queryKey: ['driver'] }),
    ]);
}
