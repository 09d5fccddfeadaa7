import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestSignInCode } from '../services/auth';
import { getChosenLanguage } from '../stores/languageStore';
import { getErrorMessage } from '../utils/errorMessage';
import { parsePhone } from '../utils/phone';

// Inside the resend delay no SMS is sent, but the previous code can still be valid.
async function requestCodeUnlessThrottled(phone) {
  try {
    return await requestSignInCode(phone, getChosenLanguage());
  } catch (error) {
    if (error.code === 'resend_too_soon') {
      return { phone, resendAt: error.details.retryAt, isThrottled: true };
    }
    throw error;
  }
}

/** @param {{countryCode: string, onCodeSent: (sent: {phone: string, resendAt: string, isThrottled?: boolean}) => void}} options */
export function usePhoneForm({ countryCode, onCodeSent }) {
  const { t } = useTranslation();
  const [phoneText, setPhoneText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const sending = useMutation({ mutationFn: requestCodeUnlessThrottled, onSuccess: onCodeSent });
  const phone = parsePhone(phoneText, countryCode);

  function changePhoneText(text) {
    setPhoneText(text);
    setWasSubmitted(false);
    sending.reset();
  }

  function submitPhone() {
    setWasSubmitted(true);
    if (phone && !sending.isPending) {
      // On Android the next screen does not avoid a keyboard that is already open when it mounts.
      Keyboard.dismiss();
      sending.mutate(phone);
    }
  }

  const isInvalid = (wasSubmitted && !phone) || sending.error?.code === 'invalid_input';
  const requestError = sending.error && getErrorMessage(sending.error);

  return {
    phoneText,
    changePhoneText,
    submitPhone,
    isSending: sending.isPending,
    errorMessage: isInvalid ? t('auth.welcome.invalidPhone') : requestError,
  };
}
