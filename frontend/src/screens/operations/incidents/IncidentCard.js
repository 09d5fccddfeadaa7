import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow } from '../../../components';
import { useDialler } from '../../../hooks/useDialler';
import { sizes, spacing } from '../../../theme';
import { isActiveSos } from '../../../utils/incident';
import { formatTimeOrDate } from '../../../utils/messageTime';
import { CardButton } from '../RecordCard';
import { IncidentFrame } from './IncidentFrame';
import { IncidentMap } from './IncidentMap';
import { IncidentProgress } from './IncidentProgress';

export function IncidentCard({ incident }) {
  const navigation = useNavigation();
  const openIncident = () => navigation.navigate('Incident', { incidentId: incident.id });

  return (
    <View style={styles.item}>
      {incident.status === 'resolved' ? (
        <ResolvedCard incident={incident} onOpen={openIncident} />
      ) : (
        <UnresolvedCard incident={incident} onOpen={openIncident} />
      )}
    </View>
  );
}

function UnresolvedCard({ incident, onOpen }) {
  const { t } = useTranslation();
  const openDialler = useDialler();
  const { reporter, otherParty, placeLabel } = incident;
  const isSos = isActiveSos(incident);
  const otherPartyLabel = t(`incidents.otherParty.${otherParty.role}`, { name: otherParty.name });

  return (
    <IncidentFrame
      incident={incident}
      map={isSos && <IncidentMap incident={incident} height={sizes.mapMinHeight} />}
      caption={`${placeLabel} · ${otherPartyLabel}`}
    >
      <IncidentProgress incident={incident} />
      <View style={styles.actions}>
        <CardButton
          icon="phone"
          variant={isSos ? 'primary' : 'secondary'}
          label={t(`incidents.call.${reporter.role}`)}
          onPress={() => openDialler(reporter.phone)}
        />
        <CardButton label={t('incidents.open')} onPress={onOpen} />
      </View>
    </IncidentFrame>
  );
}

function ResolvedCard({ incident: { reporter, incidentType, resolvedAt }, onOpen }) {
  const { t } = useTranslation();
  const resolution = t('incidents.resolvedAt', { time: formatTimeOrDate(resolvedAt) });

  return (
    <Card style={styles.resolvedCard}>
      <ListRow
        icon="check"
        title={reporter.name}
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
