import { useNavigation } from '@react-navigation/native';
import { uploadCheckIn } from '../../services/api/documents';
import { CHECK_IN_PART, discardDraftPhoto, getDraftPhotoId } from '../../stores/onboardingStore';
import { useDocumentCapture, useDocumentPhotoUri, usePhotoUpload } from './useDocuments';
import { useAvailabilityUpdate } from './useDriverProfile';

export function useOpenCheckIn() {
  const navigation = useNavigation();

  return function openCheckIn() {
    // An unsent selfie may be from another day.
    discardDraftPhoto(CHECK_IN_PART);
    navigation.navigate('CheckIn');
  };
}

/** Uploads the selfie as soon as it is taken, then sets an offline driver online. */
export function useCheckIn() {
  const navigation = useNavigation();
  const availability = useAvailabilityUpdate();
  const upload = usePhotoUpload({
    requestUpload: (onProgress) => uploadCheckIn(getDraftPhotoId(CHECK_IN_PART), onProgress),
    isStored: (profile) => profile.verification === 'approved' && !profile.isSelfieRequired,
    onStored: () => discardDraftPhoto(CHECK_IN_PART),
  });
  const capture = useDocumentCapture(CHECK_IN_PART, { subject: 'selfie', onCaptured: sendPhoto });

  function sendPhoto() {
    upload.startUpload((profile) => {
      if (!profile.online) {
        availability.mutate(true);
      }
      navigation.goBack();
    });
  }

  return { uri: useDocumentPhotoUri(CHECK_IN_PART), capture, upload, sendPhoto };
}
