import { NavigationContainerRefContext } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect } from 'react';

import { getDevice } from '../services/device';
import { dismissNotification, notifyInBackground } from '../services/notifications';
import { subscribeToEvent } from '../services/socket';
import { showToast } from '../stores/toastStore';
import { getChatText, getOtherPartyName } from '../utils/chatText';
import { addChatMessage, isChatOpen } from './useChat';
import { useSession } from './useSession';

const NOTIFICATION_ID = 'chat';

function announceMessage(message, { name, isChatVisible }) {
  const text = getChatText(message);
  notifyInBackground({ id: NOTIFICATION_ID, title: name, body: text });
  if (!isChatVisible) {
    getDevice().haptics.playSelection();
    showToast({ message: t('chat.incoming', { name, text }), tone: 'message' });
  }
}

/** Receives the messages of `ride`, which may be null, and announces the other party's. */
export function useChatAlerts(ride) {
  const { id: userId, role } = useSession().user;
  const navigation = useContext(NavigationContainerRefContext);
  const openRideId = isChatOpen(ride) ? ride.id : null;
  const name = openRideId && getOtherPartyName(ride, role);

  useEffect(() => {
    const unsubscribe = subscribeToEvent('chat.message', ({ type, rideId, ...message }) => {
      addChatMessage(rideId, message);
      if (rideId === openRideId && message.senderId !== userId) {
        const isChatVisible = navigation.getCurrentRoute()?.name === 'Chat';
        announceMessage(message, { name, isChatVisible });
      }
    });
    return () => {
      unsubscribe();
      dismissNotification(NOTIFICATION_ID);
    };
  }, [openRideId, userId, name, navigation]);
}
