import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { fetchChatMessages, LAST_READ_ENTRY, sendChatMessage } from '../../services/api/chat';
import { queryClient } from '../../services/api/queryClient';
import { deviceKeys, rideKeys } from '../../services/api/queryKeys';
import { loadCacheEntry, saveCacheEntry } from '../../services/storage/offlineCache';
import { useSocketStatus } from '../../stores/connectionStore';
import { useUser } from '../../stores/sessionStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { useMessageForm } from '../support/useMessageForm';

const MAX_CHAT_LENGTH = 500;
const POLL_INTERVAL_MS = 5000;

/** Adds `message` once, although both its response and its event deliver it. */
export function addChatMessage(rideId, message) {
  const queryKey = rideKeys.messages(rideId);
  queryClient.setQueryData(queryKey, (messages = []) =>
    messages.some(({ id }) => id === message.id) ? messages : [...messages, message],
  );
  // A fetch in flight would otherwise overwrite the list without `message`.
  queryClient.invalidateQueries({ queryKey });
}

export function useChatMessages(rideId) {
  const isSocketOpen = useSocketStatus() === 'open';
  return useQuery({
    queryKey: rideKeys.messages(rideId),
    queryFn: () => fetchChatMessages(rideId),
    refetchInterval: isSocketOpen ? false : POLL_INTERVAL_MS,
  });
}

/** Counts the other party's messages after the last read one, whose ID survives a restart. */
export function useUnreadChatCount(rideId) {
  const user = useUser();
  const { data: messages = [] } = useChatMessages(rideId);
  const { data: lastReadId, isPending } = useQuery({
    queryKey: deviceKeys.lastReadChatMessageId,
    queryFn: async () => (await loadCacheEntry(user.id, LAST_READ_ENTRY)) ?? null,
    staleTime: Infinity,
  });
  const firstUnreadIndex = messages.findIndex(({ id }) => id === lastReadId) + 1;
  const unreadMessages = messages
    .slice(firstUnreadIndex)
    .filter(({ senderId }) => senderId !== user.id);
  return isPending ? 0 : unreadMessages.length;
}

/** Marks `messages` as read while the calling component is mounted. */
export function useMarkChatRead(messages) {
  const userId = useUser().id;
  const lastMessageId = messages?.at(-1)?.id;

  useEffect(() => {
    if (lastMessageId) {
      queryClient.setQueryData(deviceKeys.lastReadChatMessageId, lastMessageId);
      saveCacheEntry(userId, LAST_READ_ENTRY, lastMessageId);
    }
  }, [userId, lastMessageId]);
}

async function postMessage(rideId, content) {
  addChatMessage(rideId, await sendChatMessage(rideId, content));
}

export function useChatForm(rideId) {
  return useMessageForm({
    draftKey: `chat:${rideId}`,
    maxLength: MAX_CHAT_LENGTH,
    sendMessage: (draft) => postMessage(rideId, draft),
  });
}

export function useChatPresets(rideId) {
  const userId = useUser().id;
  const { data: messages = [] } = useChatMessages(rideId);
  const countSent = (preset) =>
    messages.filter((message) => message.senderId === userId && message.preset === preset).length;
  const sending = useMutation({
    mutationFn: (content) => postMessage(rideId, content),
    onMutate: ({ preset }) => ({ previousCount: countSent(preset) }),
  });
  // After a lost response, the message still arrives in `messages`.
  const hasFailed =
    sending.isError && countSent(sending.variables.preset) === sending.context.previousCount;

  function sendPreset(preset) {
    // A retry keeps its requestId: the failed request may have reached the server.
    const isRetry = hasFailed && sending.variables.preset === preset;
    sending.mutate(isRetry ? sending.variables : { preset, requestId: randomUUID() });
  }

  return {
    sendPreset,
    pendingPreset: sending.isPending ? sending.variables.preset : null,
    sendError: hasFailed ? getErrorMessage(sending.error) : null,
  };
}
