import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { useReportForm } from '../../hooks/support/useReportForm';
import { useUser } from '../../stores/sessionStore';
import { ChoiceGrid } from './ChoiceGrid';
import { EmergencyCallButton } from './EmergencyCallButton';
import { MessageField } from './MessageField';
import { MessageFormScreen } from './MessageFormScreen';

const REASON_ICONS = {
  harassment: 'user-x',
  abuse: 'alert-octagon',
  damage: 'tool',
  other: 'help-circle',
};

/** Reports the other participant of the ride in the route's param `rideId`. */
export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const form = useReportForm(route.params.rideId, () => navigation.goBack());

  return (
    <MessageFormScreen
      title={t(`support.report.title.${role}`)}
      submitLabel={t('support.report.send')}
      form={form}
    >
      <Notice tone="accent" icon="shield-check" message={t('support.report.assurance')} />
      <ChoiceGrid
        label={t('support.report.reasonLabel')}
        icons={REASON_ICONS}
        getLabel={(reason) => t(`support.report.reason.${reason}`)}
        selectedValue={form.reason}
        onSelect={form.setReason}
        error={form.areErrorsShown && !form.reason && t('support.report.reasonRequired')}
      />
      <MessageField
        form={form}
        label={t('support.report.text')}
        placeholder={t('support.report.placeholder')}
      />
      <EmergencyCallButton />
    </MessageFormScreen>
  );
}
