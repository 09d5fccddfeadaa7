import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/ui';
import { useConfig } from '../../hooks/common/useConfig';
import { useNightSharing } from '../../hooks/profile/useProfileUpdate';
import { formatTime } from '../../utils/format';
import { hasUnreachableContact } from '../../utils/safety/emergencyContact';
import { SwitchRow } from './SwitchRow';

function formatHour(hour) {
  return formatTime(new Date().setHours(hour, 0));
}

function getDescriptionKey(user) {
  if (!user.emergencyContactPhone) {
    return 'sharing.night.needsContact';
  }
  return hasUnreachableContact(user) ? 'sharing.night.needsMobile' : 'sharing.night.description';
}

export function NightSharing({ user }) {
  const { t } = useTranslation();
  const config = useConfig();
  const { saveNightSharing, isSaving } = useNightSharing();

  if (!config) {
    return null;
  }
  const hasContact = Boolean(user.emergencyContactPhone);
  const description = t(getDescriptionKey(user), {
    start: formatHour(config.nightStartHour),
    end: formatHour(config.nightEndHour),
    name: user.emergencyContactName,
  });
  return (
    <>
      <Divider />
      <SwitchRow
        label={t('sharing.night.title')}
        description={description}
        value={hasContact && user.sharesNightTrips}
        disabled={!hasContact || isSaving}
        onValueChange={saveNightSharing}
      />
    </>
  );
}
