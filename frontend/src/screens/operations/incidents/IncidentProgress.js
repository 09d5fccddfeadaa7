import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useUser } from '../../../stores/sessionStore';
import { formatTime } from '../../../utils/format';
import {
  formatDeliveryDelay,
  getRaiserContext,
  hasFailedContactAlert,
  isAlertedAgain,
} from '../../../utils/safety/incident';

/** The status of an unresolved incident since its latest alarm. */
export function IncidentProgress({ incident }) {
  const { t } = useTranslation();
  const user = useUser();
  const { owner, createdAt, raisedAt, receivedAt, markedSafeAt } = incident;
  const ownerKey = owner?.id === user?.id ? 'incidents.ownedByYou' : 'incidents.owner';
  const deliveryDelay = formatDeliveryDelay(raisedAt, receivedAt);

  return (
    <>
      {isAlertedAgain(incident) && (
        <Notice
          tone="danger"
          icon="repeat"
          message={t('incidents.alertedAgain', { time: formatTime(createdAt) })}
        />
      )}
      {deliveryDelay && <Notice tone="accent" icon="clock" message={deliveryDelay} />}
      {markedSafeAt && (
        <Notice
          tone="success"
          icon="check-circle"
          message={t('incidents.markedSafe', {
            context: getRaiserContext(incident),
            time: formatTime(markedSafeAt),
          })}
        />
      )}
      {owner && <Notice tone="accent" icon="user" message={t(ownerKey, { name: owner.name })} />}
    </>
  );
}

export function ContactAlertNotice({ incident }) {
  const { t } = useTranslation();
  const { contactAlertStatus, contactAlerts } = incident;
  const hasFailure = hasFailedContactAlert(incident);
  const message =
    contactAlerts.length > 1
      ? t('incidents.contactsTexted', {
          context: hasFailure ? 'failed' : undefined,
          sentCount: contactAlerts.filter(({ status }) => status === 'sent').length,
          contactCount: contactAlerts.length,
        })
      : t(`incidents.contactAlert.${contactAlertStatus}`, { context: getRaiserContext(incident) });

  return (
    <Notice tone={hasFailure ? 'danger' : 'neutral'} icon="message-square" message={message} />
  );
}
