import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '../../../components/ride/Timeline';
import { Button, Notice } from '../../../components/ui';
import { useIncidentNoteForm } from '../../../hooks/operations/useIncidents';
import { spacing } from '../../../theme';
import { buildEventEntry } from '../../../utils/safety/incidentEvents';
import { MessageField } from '../../support/MessageField';
import { IncidentSection } from './IncidentSection';

/** The incident's events, oldest first, and the form that appends a note. */
export function IncidentTimeline({ incident }) {
  const { t } = useTranslation();
  const form = useIncidentNoteForm(incident.id);

  return (
    <IncidentSection title={t('incidents.detail.timeline')}>
      <View style={styles.events}>
        <Timeline entries={incident.events.map((event) => buildEventEntry(event, incident))} />
      </View>
      <MessageField
        form={form}
        label={t('incidents.notes.label')}
        placeholder={t('incidents.notes.placeholder')}
      />
      {form.sendError && <Notice tone="danger" message={form.sendError} />}
      <Button
        isCompact
        variant="secondary"
        label={t('incidents.notes.save')}
        isLoading={form.isSending}
        onPress={form.submitForm}
      />
    </IncidentSection>
  );
}

const styles = StyleSheet.create({ events: { marginBottom: spacing.sm } });
