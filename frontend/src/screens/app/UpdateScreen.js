import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Illustration, Logo, Screen } from '../../components/ui';
import { useRidesAwaitingPayment } from '../../hooks/payment/useRidePayment';
import { useOpenStore } from '../../hooks/session/useAppUpdate';
import { radii, spacing } from '../../theme';
import { PaymentDueNotice } from '../ride/PaymentDueNotice';
import { RecentRideSosButton } from '../safety/SosButton';
import { EmergencyCallButton } from '../support/EmergencyCallButton';

/** Replaces the tabs of an app below the server's `minAppVersion`. */
export function UpdateScreen({ role }) {
  const { t } = useTranslation();
  const openStore = useOpenStore();
  const [dueRide] = useRidesAwaitingPayment();
  const isPaymentDue = role === 'passenger' && Boolean(dueRide);

  return (
    <Screen
      headerContent={<Logo />}
      headerRight={<RecentRideSosButton />}
      footer={
        <>
          <Button label={t('common.update.action')} onPress={openStore} />
          <EmergencyCallButton />
        </>
      }
    >
      {isPaymentDue ? (
        <PaymentDueNotice ride={dueRide} />
      ) : (
        <Illustration name="welcome" width="100%" style={styles.illustration} />
      )}
      <EmptyState title={t('common.update.title')} message={t(`common.update.message.${role}`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { marginTop: spacing.sm, borderRadius: radii.sheet },
});
