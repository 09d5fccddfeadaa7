import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow } from '../../../components/ui';
import { useDialler } from '../../../hooks/common/useExternalApps';
import { spacing } from '../../../theme';
import { formatTimeOrDate } from '../../../utils/chat/messageTime';
import {
  getAffectedTraveller,
  getPersonAtRisk,
  hasFailedContactAlert,
  isActiveSos,
} from '../../../utils/safety/incident';
import { formatIncidentPlace } from '../../../utils/safety/incidentLocations';
import { CardButton } from '../RecordCard';
import { IncidentFrame } from './IncidentFrame';
import { IncidentMapPreview } from './IncidentMap';
import { ContactAlertNotice, IncidentProgress } from './IncidentProgress';

/** Only the first card can have a map: each native map costs memory and stalls scrolling. */
export function IncidentCard({ incident, isFirst }) {
  const navigation = useNavigation();
  const openIncident = () => navigation.navigate('Incident', { incidentId: incident.id });

  return (
    <View style={styles.item}>
      {incident.status === 'resolved' ? (
        <ResolvedCard incident={incident} onOpen={openIncident} />
      ) : (
        <UnresolvedCard incident={incident} isFirst={isFirst} onOpen={openIncident} />
      )}
    </View>
  );
}

function UnresolvedCard({ incident, isFirst, onOpen }) {
  const { t } = useTranslation();
  const openDialler = useDialler();
  const { otherParty } = incident;
  const person = getAffectedTraveller(incident) ?? getPersonAtRisk(incident);
  const isSos = isActiveSos(incident);
  const otherPartyLabel = otherParty
    ? t(`incidents.otherParty.${otherParty.role}`, { name: otherParty.name })
    : t('incidents.noRide');

  return (
    <IncidentFrame
      incident={incident}
      map={isSos && isFirst && <IncidentMapPreview incident={incident} />}
      caption={[formatIncidentPlace(incident), otherPartyLabel].filter(Boolean).join(' · ')}
    >
      <IncidentProgress incident={incident} />
      {hasFailedContactAlert(incident) && <ContactAlertNotice incident={incident} />}
      <View style={styles.actions}>
        <CardButton
          icon="phone"
          variant={isSos ? 'primary' : 'secondary'}
          label={t(`incidents.call.${person.role}`)}
          onPress={() => openDialler(person.phone)}
        />
        <CardButton label={t('incidents.open')} onPress={onOpen} />
      </View>
    </IncidentFrame>
  );
}

function ResolvedCard({ incident, onOpen }) {
  const { t } = useTranslation();
  const { incidentType, resolvedAt } = incident;
  const resolution = t('incidents.resolvedAt', { time: formatTimeOrDate(resolvedAt) });

  return (
    <Card style={styles.resolvedCard}>
      <ListRow
        icon="check"
        title={getPersonAtRisk(incident).name}
        subtitle={`${t(`incidents.type.${incidentType}`)}\n${resolution}`}
        onPress={onOpen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  resolvedCard: { paddingVertical: 0, paddingHorizontal: spacing.md },
});
