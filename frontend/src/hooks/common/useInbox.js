import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchNotices, fetchUnreadCount, markNoticesRead } from '../../services/api/notices';
import { noticeKeys } from '../../services/api/queryKeys';
import { getServerNow } from '../../utils/serverClock';
import { usePagedQuery } from './usePagedQuery';

/** Loads the notices and marks them read. `isUnread` holds until the inbox closes. */
export function useInbox() {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [openedAt] = useState(getServerNow);
  const query = usePagedQuery(noticeKeys.list, (cursor) => fetchNotices({ cursor }));
  // After a failure the notices stay unread, and the next visit repeats the request.
  const { mutate: markReadUntil } = useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: noticeKeys.all }),
  });
  const newestUnreadAt = query.data?.pages[0].items.find(({ readAt }) => !readAt)?.createdAt;

  useEffect(() => {
    if (isFocused && newestUnreadAt) {
      markReadUntil(newestUnreadAt);
    }
  }, [isFocused, newestUnreadAt, markReadUntil]);

  return { query, isUnread: ({ readAt }) => !readAt || Date.parse(readAt) >= openedAt };
}

/** Returns the number of unread notices, or 0 until it has loaded. */
export function useUnreadCount() {
  const { data } = useQuery({ queryKey: noticeKeys.unreadCount, queryFn: fetchUnreadCount });
  return data?.unreadCount ?? 0;
}
