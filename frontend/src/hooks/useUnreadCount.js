import { useQuery } from '@tanstack/react-query';

import { fetchUnreadCount } from '../services/notices';

/** Returns the number of unread notices, or 0 until it has loaded. */
export function useUnreadCount() {
  const { data } = useQuery({ queryKey: ['notices', 'unreadCount'], queryFn: fetchUnreadCount });
  return data?.unreadCount ?? 0;
}
