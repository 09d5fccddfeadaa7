import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../components/ui/ActionNotice';
import { useOpenSettings } from '../../hooks/common/useExternalApps';

/** A problem that the driver can fix only in the phone's Settings. */
export function SettingsWarning({ icon, tone, message }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <ActionNotice
      icon={icon}
      tone={tone}
      message={message}
      actionLabel={t('driver.permission.openSettings')}
      onAction={openSettings}
    />
  );
}
