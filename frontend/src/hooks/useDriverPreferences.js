import { updateDriverPreferences } from '../services/driver';
import { useDriverProfile, useDriverProfileUpdate } from './useDriverProfile';

/** `profile` holds only what the server has stored, so that she never relies on an unsent choice. */
export function useDriverPreferences() {
  const { data: profile } = useDriverProfile();
  const update = useDriverProfileUpdate((preferences) => updateDriverPreferences(preferences));
  return { profile, savePreferences: update.mutate, isSaving: update.isPending };
}
