import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { formatTime } from '../../../utils/format';

/** Who has taken the incident, and whether the reporter has said that she is safe. */
export function IncidentProgress({ incident: { owner, markedSafeAt } }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const ownerKey = owner?.id === user?.id ? 'incidents.ownedByYou' : 'incidents.owner';

  return (
    <>
      {markedSafeAt && (
        <Notice
          tone="success"
          icon="check-circle"
          message={t('incidents.markedSafe', { time: formatTime(markedSafeAt) })}
        />
      )}
      {owner && <Notice tone="accent" icon="user" message={t(ownerKey, { name: owner.name })} />}
    </>
  );
}
