import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button, ModalSheet, Text } from '../src/components/ui';
import { closeFakeCheckout, submitFakeCheckout, useCheckoutStore } from './fakes/checkout';

/** A fake of the passenger's UPI app. */
export function TestCheckout() {
  const isOpen = useCheckoutStore((state) => state.checkoutPath !== null);
  if (!isOpen) {
    return null;
  }
  return (
    <SafeAreaProvider style={{ position: 'absolute' }}>
      <ModalSheet isVisible title="Test UPI app" onClose={closeFakeCheckout}>
        <Text color="textSecondary">No money moves. Choose what the bank reports.</Text>
        <Button label="Succeed" onPress={() => submitFakeCheckout('succeed')} />
        <Button variant="secondary" label="Fail" onPress={() => submitFakeCheckout('fail')} />
        <Button variant="secondary" label="Stall" onPress={closeFakeCheckout} />
      </ModalSheet>
    </SafeAreaProvider>
  );
}
