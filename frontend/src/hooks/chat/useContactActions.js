import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/sessionStore';
import { getOtherPartyName } from '../../utils/chat/chatText';
import { useConfig } from '../common/useConfig';
import { useDialler } from '../common/useExternalApps';
import { useUnreadChatCount } from './useChat';

/** Returns the props of the button that dials the relay, or null without a relay number. */
export function useCallAction(ride) {
  const { t } = useTranslation();
  const name = getOtherPartyName(ride, useUser().role);
  const openDialler = useDialler();
  const number = useConfig()?.relayNumber;

  return number
    ? {
        icon: 'phone',
        'aria-label': t('chat.callName', { name }),
        onPress: () => openDialler(number),
      }
    : null;
}

/** Returns the props of the button that opens the chat. */
export function useMessageAction(ride) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getOtherPartyName(ride, useUser().role);
  const count = useUnreadChatCount(ride.id);

  return {
    icon: 'message-circle',
    'aria-label': t(count > 0 ? 'chat.messageNameUnread' : 'chat.messageName', { name, count }),
    badgeCount: count,
    onPress: () => navigation.navigate('Chat'),
  };
}
