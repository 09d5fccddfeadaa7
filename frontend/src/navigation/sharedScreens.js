import { RideDetailScreen } from '../screens/shared/RideDetailScreen';

/**
 * The stack routes that every role has. Render them last, so that none becomes the initial route.
 * When `navigationKey` changes, those that are open close: a ride or an offer is never hidden.
 */
export function renderSharedScreens(Stack, navigationKey) {
  return (
    <Stack.Group navigationKey={navigationKey}>
      <Stack.Screen name="RideDetail" component={RideDetailScreen} />
    </Stack.Group>
  );
}
