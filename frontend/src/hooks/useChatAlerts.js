import { useEffect } from 'react';

import { getDevice } from '../services/device';
import { dismissNotification, notifyInBackground } from '../services/notifications';
import { subscribeToEvent } from '../services/socket';
import { getChatText, getOtherPartyName } from '../utils/chatText';
import { addChatMessage, isChatOpen } from './useChat';
import { useSession } from './useSession';

const NOTIFICATION_ID = 'chat';

// No toast: it would let the other party cover the SOS button.
function announceMessage(message, senderName) {
  notifyInBackground({ id: NOTIFICATION_ID, title: senderName, body: getChatText(message) });
  getDevice().haptics.playSuccess();
}

/** Receives the messages of `ride`, which may be null, and announces the other party's. */
export function useChatAlerts(ride) {
  const { id: userId, role } = useSession().user;
  const openRideId = isChatOpen(ride) ? ride.id : null;
  const name = openRideId && getOtherPartyName(ride, role);

  useEffect(() => {
    const unsubscribe = subscribeToEvent('chat.message', ({ type, rideId, ...message }) => {
      addChatMessage(rideId, message);
      if (rideId === openRideId && message.senderId !== userId) {
        announceMessage(message, name);
      }
    });
    return () => {
      unsubscribe();
      dismissNotification(NOTIFICATION_ID);
    };
  }, [openRideId, userId, name]);
}
