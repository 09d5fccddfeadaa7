import { useMutation } from '@tanstack/react-query';
import { saveEmergencyContacts, updateUser } from '../../services/api/account';
import { recoverUser } from '../../services/api/lostResponse';
import { queryClient } from '../../services/api/queryClient';
import { accountKeys, driverKeys } from '../../services/api/queryKeys';
import { applyUser } from '../../stores/sessionStore';
import { showError, showToast } from '../../stores/toastStore';
import { getAccountErrors } from '../../utils/accountErrors';
import { updateContact } from '../../utils/safety/emergencyContact';

export function saveName(name) {
  return updateUser({ name }).catch((error) => recoverUser(error, (user) => user.name === name));
}

function serializeContacts(contacts) {
  return JSON.stringify(contacts, ['name', 'phone', 'sharesNightTrips']);
}

export function saveContacts(contacts) {
  const hasContacts = (user) =>
    serializeContacts(user.emergencyContacts) === serializeContacts(contacts);
  return saveEmergencyContacts(contacts).catch((error) => recoverUser(error, hasContacts));
}

export function useProfileUpdate({ mutationFn, successMessage, onSuccess }) {
  const update = useMutation({
    mutationFn,
    onSuccess: (user) => {
      applyUser(user);
      showToast({ message: successMessage });
      onSuccess();
    },
  });

  function clearErrors() {
    // Resetting a pending mutation would enable its button again.
    if (update.isError) {
      update.reset();
    }
  }

  return {
    updateProfile: update.mutate,
    isPending: update.isPending,
    errors: getAccountErrors(update.error),
    clearErrors,
  };
}

/** Refetches the user, the saved places and the driver profile. */
export function refetchProfile() {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: accountKeys.all }),
    queryClient.invalidateQueries({ queryKey: driverKeys.all }),
  ]);
}

/** Not optimistic: `sharesNightTrips` shows as on only after the server has stored it. */
export function useNightSharing(contacts) {
  const update = useMutation({
    mutationFn: ({ phone, sharesNightTrips }) =>
      saveContacts(updateContact(contacts, phone, { sharesNightTrips })),
    onSuccess: (user) => applyUser(user),
    onError: showError,
  });
  return { saveNightSharing: update.mutate, isSaving: update.isPending };
}
