import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Divider, IconButton, ListRow, Notice } from '../../../components/ui';
import { useDialler } from '../../../hooks/common/useExternalApps';
import { spacing } from '../../../theme';
import { getFirstName } from '../../../utils/personName';
import { formatPhone } from '../../../utils/phone';
import { getPersonAtRisk } from '../../../utils/safety/incident';
import { IncidentSection } from './IncidentSection';

/**
 * In calling order: the person at risk, a guest's booker, the emergency contact, the other party,
 * the current driver.
 */
export function IncidentPeople({ incident }) {
  const { t } = useTranslation();
  const { reporter, guest, otherParty, currentVehicle } = incident;
  const isGuestAtRisk = getPersonAtRisk(incident).role === 'guest';
  const navigation = useNavigation();
  const openAccount = ({ id }) => navigation.navigate('Account', { userId: id });
  const contactLabel = t(
    isGuestAtRisk ? 'incidents.detail.bookerContact' : 'incidents.detail.emergencyContact',
  );
  const describeFirstCall = (roleLabel) => `${roleLabel} · ${t('incidents.detail.callFirst')}`;
  const describeRole = ({ role }) =>
    t(guest && role === 'passenger' ? 'incidents.detail.booker' : `operations.role.${role}`);

  return (
    <IncidentSection title={t('incidents.detail.people')}>
      <View>
        {isGuestAtRisk && (
          <CallRow {...guest} description={describeFirstCall(t('incidents.detail.guest'))} />
        )}
        <CallRow
          name={reporter.name}
          phone={reporter.phone}
          description={
            isGuestAtRisk ? describeRole(reporter) : describeFirstCall(describeRole(reporter))
          }
          onPress={() => openAccount(reporter)}
        />
        {reporter.emergencyContactPhone && (
          <CallRow
            name={reporter.emergencyContactName ?? contactLabel}
            phone={reporter.emergencyContactPhone}
            description={contactLabel}
          />
        )}
        {guest && !isGuestAtRisk && (
          <CallRow {...guest} description={t('incidents.detail.guest')} />
        )}
        {otherParty && (
          <CallRow
            name={otherParty.name}
            phone={otherParty.phone}
            description={describeRole(otherParty)}
            onPress={() => openAccount(otherParty)}
          />
        )}
        {currentVehicle && (
          <CallRow
            name={currentVehicle.driver.name}
            phone={currentVehicle.driver.phone}
            description={t('incidents.detail.currentDriver')}
            onPress={() => openAccount(currentVehicle.driver)}
          />
        )}
      </View>
      {otherParty && (
        <Notice
          icon="eye-off"
          message={t('incidents.detail.confidential', { name: getFirstName(otherParty.name) })}
        />
      )}
    </IncidentSection>
  );
}

function CallRow({ name, phone, description, onPress }) {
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
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  person: { flex: 1 },
});
