import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Divider, IconButton, ListRow, Notice } from '../../../components/ui';
import { useDialler } from '../../../hooks/common/useExternalApps';
import { sizes, spacing } from '../../../theme';
import { getFirstName } from '../../../utils/personName';
import { formatPhone } from '../../../utils/phone';
import {
  getAffectedTraveller,
  getPersonAtRisk,
  listEmergencyContacts,
} from '../../../utils/safety/incident';
import { IncidentSection } from './IncidentSection';

const DELIVERY_APPEARANCES = {
  queued: { tone: 'neutral', icon: 'clock' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

/**
 * In calling order: the person at risk, a guest's booker, the emergency contacts, the other party,
 * the current driver. When the driver's identity is in doubt, the traveller comes first.
 */
export function IncidentPeople({ incident }) {
  const { t } = useTranslation();
  const { reporter, guest, otherParty, currentVehicle } = incident;
  const isGuestAtRisk = getPersonAtRisk(incident).role === 'guest';
  const isTravellerFirst = getAffectedTraveller(incident) !== null;
  const guestLabel = t('incidents.detail.guest');
  const navigation = useNavigation();
  const openAccount = ({ id }) => navigation.navigate('Account', { userId: id });
  const contactLabel = t(
    isGuestAtRisk ? 'incidents.detail.bookerContact' : 'incidents.detail.emergencyContact',
  );
  const describeFirstCall = (roleLabel) => `${roleLabel} · ${t('incidents.detail.callFirst')}`;
  const describeRole = ({ role }) =>
    t(guest && role === 'passenger' ? 'incidents.detail.booker' : `operations.role.${role}`);

  const reporterRows = (
    <>
      {isGuestAtRisk && <CallRow {...guest} description={describeFirstCall(guestLabel)} />}
      <CallRow
        name={reporter.name}
        phone={reporter.phone}
        description={
          isGuestAtRisk || isTravellerFirst
            ? describeRole(reporter)
            : describeFirstCall(describeRole(reporter))
        }
        onPress={() => openAccount(reporter)}
      />
      {listEmergencyContacts(incident).map(({ name, phone, status }) => (
        <CallRow
          key={phone}
          name={name ?? contactLabel}
          phone={phone}
          description={contactLabel}
          deliveryStatus={status}
        />
      ))}
    </>
  );
  const otherPartyRows = (
    <>
      {guest && !isGuestAtRisk && (
        <CallRow
          {...guest}
          description={isTravellerFirst ? describeFirstCall(guestLabel) : guestLabel}
        />
      )}
      {otherParty && (
        <CallRow
          name={otherParty.name}
          phone={otherParty.phone}
          description={
            isTravellerFirst && !guest
              ? describeFirstCall(describeRole(otherParty))
              : describeRole(otherParty)
          }
          onPress={() => openAccount(otherParty)}
        />
      )}
    </>
  );

  return (
    <IncidentSection title={t('incidents.detail.people')}>
      <View>
        {isTravellerFirst ? otherPartyRows : reporterRows}
        {isTravellerFirst ? reporterRows : otherPartyRows}
        {currentVehicle && (
          <CallRow
            name={currentVehicle.driver.name}
            phone={currentVehicle.driver.phone}
            description={t('incidents.detail.currentDriver')}
            onPress={() => openAccount(currentVehicle.driver)}
          />
        )}
      </View>
      {otherParty && !isTravellerFirst && (
        <Notice
          icon="eye-off"
          message={t('incidents.detail.confidential', { name: getFirstName(otherParty.name) })}
        />
      )}
    </IncidentSection>
  );
}

function CallRow({ name, phone, description, deliveryStatus, onPress }) {
  const { t } = useTranslation();
  const openDialler = useDialler();

  return (
    <>
      <View style={styles.row}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`${description}\n${formatPhone(phone)}`}
          onPress={onPress}
          style={styles.person}
        />
        <IconButton
          icon="phone"
          label={t('incidents.call.person', { name })}
          onPress={() => openDialler(phone)}
        />
      </View>
      {deliveryStatus && (
        <Notice
          {...DELIVERY_APPEARANCES[deliveryStatus]}
          message={t(`incidents.delivery.${deliveryStatus}`)}
          style={styles.delivery}
        />
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  person: { flex: 1 },
  delivery: {
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    marginLeft: sizes.avatarSmall + spacing.md,
  },
});
