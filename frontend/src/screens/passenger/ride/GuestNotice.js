import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { getGuestName } from '../../../utils/ride/guest';

/** Names the guest of `ride`, if it has one. */
export function GuestNotice({ ride }) {
  const { t } = useTranslation();
  const name = getGuestName(ride);
  const messageKey = ride.status === 'requested' ? 'guest.searching' : 'guest.rideFor';
  return name && <Notice tone="accent" icon="user" message={t(messageKey, { name })} />;
}
