import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet } from '../../../components';
import { useDialler } from '../../../hooks/useDialler';
import { useIncidentOwnership, useIncidentResolution } from '../../../hooks/useIncidents';
import { useSession } from '../../../hooks/useSession';
import { SheetButton } from '../../../screens/shared/SheetButton';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';

export function IncidentActions({ incident }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const ownership = useIncidentOwnership(incident.id);
  const openDialler = useDialler();
  const { reporter } = incident;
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
          label={t(`incidents.call.${reporter.role}`)}
          onPress={() => openDialler(reporter.phone)}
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

function ResolutionSheet({ incident, onClose }) {
  const { t } = useTranslation();
  const resolution = useIncidentResolution(incident.id, onClose);

  return (
    <ConfirmSheet
      isVisible
      title={t('incidents.resolution.title')}
      message={t('incidents.resolution.message', {
        context: incident.incidentType,
        name: incident.reporter.name,
        otherName: incident.otherParty.name,
      })}
      errorMessage={resolution.error && getErrorMessage(resolution.error)}
      confirmLabel={t('incidents.resolution.confirm')}
      cancelLabel={t('operations.actions.dismiss')}
      isLoading={resolution.isPending}
      onConfirm={() => resolution.mutate()}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  resolve: { flexGrow: 1, paddingHorizontal: spacing.md },
  mainAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
