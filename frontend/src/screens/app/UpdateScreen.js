import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Logo, Screen } from '../../components/ui';
import { useRidesAwaitingPayment } from '../../hooks/payment/useRidePayment';
import { useOpenStore } from '../../hooks/session/useAppUpdate';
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
      {isPaymentDue && <PaymentDueNotice ride={dueRide} />}
      <EmptyState
        illustration={isPaymentDue ? undefined : 'emptyHistory'}
        title={t('common.update.title')}
        message={t(`common.update.message.${role}`)}
      />
    </Screen>
  );
}
