import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui';
import { SheetButton } from '../../../components/ui/layout/SheetButton';
import { useDialler } from '../../../hooks/common/useExternalApps';
import { useIncidentOwnership } from '../../../hooks/operations/useIncidents';
import { useUser } from '../../../stores/sessionStore';
import { spacing } from '../../../theme';
import { getPersonAtRisk } from '../../../utils/safety/incident';
import { ResolutionSheet } from './ResolutionSheet';

export function IncidentActions({ incident }) {
  const { t } = useTranslation();
  const user = useUser();
  const ownership = useIncidentOwnership(incident.id);
  const openDialler = useDialler();
  const person = getPersonAtRisk(incident);
  const isOwner = incident.owner?.id === user?.id;

  return (
    <View style={styles.row}>
      <SheetButton
        variant="secondary"
        label={t('incidents.resolution.open')}
        style={styles.resolve}
        renderSheet={(closeSheet) => <ResolutionSheet incident={incident} onClose={closeSheet} />}
      />
      {isOwner ? (
        <Button
          icon="phone"
          label={t(`incidents.call.${person.role}`)}
          onPress={() => openDialler(person.phone)}
          style={styles.mainAction}
        />
      ) : (
        <Button
          label={t(incident.owner ? 'incidents.ownership.takeOver' : 'incidents.ownership.take')}
          isLoading={ownership.isPending}
          onPress={() => ownership.mutate()}
          style={styles.mainAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  resolve: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
