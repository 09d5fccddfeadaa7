import { useEffect, useState } from 'react';

import { loadCacheEntry, saveCacheEntry } from '../../services/storage/offlineCache';
import { getEmergencyContacts } from '../../utils/safety/emergencyContact';

const CACHE_ENTRY_NAME = 'contactInvitation';

/** Assigns the invitation to `rideId` unless an earlier ride has it. Resolves to whether it is open. */
async function claimInvitation(userId, rideId) {
  const invitation = await loadCacheEntry(userId, CACHE_ENTRY_NAME);
  if (invitation) {
    return invitation.rideId === rideId && !invitation.isDismissed;
  }
  await saveCacheEntry(userId, CACHE_ENTRY_NAME, { rideId, isDismissed: false });
  return true;
}

/** Invites a `user` without emergency contacts during one ride only, until it is dismissed. */
export function useContactInvitation(user, rideId) {
  const [invitedRideId, setInvitedRideId] = useState(null);
  const hasContact = getEmergencyContacts(user).length > 0;

  useEffect(() => {
    if (!hasContact) {
      claimInvitation(user.id, rideId).then((isOpen) => setInvitedRideId(isOpen ? rideId : null));
    }
  }, [hasContact, user.id, rideId]);

  function dismissInvitation() {
    setInvitedRideId(null);
    saveCacheEntry(user.id, CACHE_ENTRY_NAME, { rideId, isDismissed: true });
  }

  return { isInvited: !hasContact && invitedRideId === rideId, dismissInvitation };
}
