import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Divider, ListRow } from '../../components/ui';
import { useSosTrackingStatus } from '../../hooks/safety/useActiveSos';
import { getContactName } from '../../utils/safety/emergencyContact';
import { LocationStatusRow } from './LocationStatusRow';

const UNSENT_BADGE = { labelKey: 'unsent', tone: 'danger' };
const SENT_BADGE = { labelKey: 'sent', icon: 'check' };
const BADGES = {
  unsent: UNSENT_BADGE,
  unsentInForeground: UNSENT_BADGE,
  signedOut: UNSENT_BADGE,
  refused: UNSENT_BADGE,
  failed: UNSENT_BADGE,
  queued: { labelKey: 'sending' },
  sent: SENT_BADGE,
  sentSignedOut: SENT_BADGE,
  seen: { labelKey: 'seen', icon: 'check', tone: 'success' },
};

/** The app cannot know whether the emergency call connected, so that row has no badge. */
export function AlertStatusList({ number, contactAlerts, teamStatus, isLocationShown }) {
  const { t } = useTranslation();
  // A row that requires a press comes first: on a small screen the third row is outside the
  // viewport.
  const isLocationBlocked = ['denied', 'servicesOff'].includes(useSosTrackingStatus());
  const locationRow = isLocationShown && (
    <>
      <LocationStatusRow />
      <Divider />
    </>
  );

  return (
    <View aria-live="polite">
      {isLocationBlocked && locationRow}
      <ListRow
        icon="shield"
        title={t('safety.sos.team')}
        subtitle={t(`safety.sos.teamStatus.${teamStatus}`)}
        trailing={<AlertBadge status={teamStatus} />}
      />
      <Divider />
      {contactAlerts.length === 0 && (
        <ContactAlertRow name={t('profile.contact.title')} status="no_contact" />
      )}
      {contactAlerts.map((contact) => (
        <ContactAlertRow
          key={contact.phone}
          name={getContactName(contact)}
          status={contact.status}
        />
      ))}
      {!isLocationBlocked && locationRow}
      <ListRow
        icon="phone-call"
        title={t('safety.sos.services', { number })}
        subtitle={t('safety.sos.servicesHint')}
      />
    </View>
  );
}

function ContactAlertRow({ name, status }) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="user"
        title={name}
        subtitle={t(`safety.sos.contactStatus.${status}`)}
        trailing={<AlertBadge status={status} />}
      />
      <Divider />
    </>
  );
}

function AlertBadge({ status }) {
  const { t } = useTranslation();
  if (!BADGES[status]) {
    return null;
  }
  const { labelKey, ...badgeProps } = BADGES[status];
  return <Badge label={t(`safety.sos.badge.${labelKey}`)} {...badgeProps} />;
}
