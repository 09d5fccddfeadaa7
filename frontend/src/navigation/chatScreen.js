import { ChatScreen } from '../screens/chat/ChatScreen';
import { isChatOpen } from '../stores/rideStore';

/** The route exists only while the chat of `ride` is open, so the ride's end closes it. */
export function renderChatScreen(Stack, ride) {
  return (
    isChatOpen(ride) && (
      <Stack.Screen name="Chat" navigationKey={ride.id}>
        {(props) => <ChatScreen {...props} ride={ride} />}
      </Stack.Screen>
    )
  );
}
