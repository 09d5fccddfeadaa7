import { PrivacyScreen } from '../screens/auth/PrivacyScreen';
import { RideDetailScreen } from '../screens/history/RideDetailScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { ReportScreen } from '../screens/support/ReportScreen';
import { TicketScreen } from '../screens/support/TicketScreen';

/**
 * The stack routes that every role has. Render them last, so that none becomes the initial route.
 * When `navigationKey` changes, those that are open close: a ride or an offer is never hidden.
 */
export function renderSharedScreens(Stack, navigationKey) {
  return (
    <Stack.Group navigationKey={navigationKey}>
      <Stack.Screen name="RideDetail" component={RideDetailScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
