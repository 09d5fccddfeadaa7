import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useIncidentNoteForm } from '../../../hooks/useIncidents';
import { formatDateAndTime } from '../../../utils/messageTime';
import { MessageField } from '../../support/MessageField';
import { ReasonCard } from '../ReasonCard';
import { IncidentSection } from './IncidentSection';

export function IncidentNotes({ incident }) {
  const { t } = useTranslation();
  const form = useIncidentNoteForm(incident.id);

  return (
    <IncidentSection title={t('incidents.notes.title')}>
      {incident.notes.map(({ id, author, text, at }) => (
        <ReasonCard key={id} title={`${author.name} · ${formatDateAndTime(at)}`} reason={text} />
      ))}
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
