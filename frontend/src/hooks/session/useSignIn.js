import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { requestSignInCode, verifySignInCode } from '../../services/api/auth';
import { getDevice } from '../../services/device';
import { getChosenLanguage } from '../../stores/languageStore';
import { startSession } from '../../stores/sessionStore';
import { showError, showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { parsePhone } from '../../utils/phone';
import { useFormValidation } from '../common/useFormValidation';
import { useCountdown } from '../common/useServerClock';

export const SIGN_IN_CODE_LENGTH = 6;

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
  const sending = useMutation({ mutationFn: requestCodeUnlessThrottled, onSuccess: onCodeSent });
  const phone = parsePhone(phoneText, countryCode);
  const invalidPhoneMessage = t('auth.welcome.invalidPhone');
  const validation = useFormValidation({ phone: !phone && invalidPhoneMessage });

  function changePhoneText(text) {
    setPhoneText(text);
    validation.hideErrors();
    sending.reset();
  }

  function submitPhone() {
    if (validation.validateForm() && !sending.isPending) {
      // On Android the next screen does not avoid a keyboard that is already open when it mounts.
      Keyboard.dismiss();
      sending.mutate(phone);
    }
  }

  const requestError =
    sending.error?.code === 'invalid_input' ? invalidPhoneMessage : getErrorMessage(sending.error);

  return {
    phoneText,
    changePhoneText,
    submitPhone,
    isSending: sending.isPending,
    errorMessage: validation.getFieldError('phone') ?? requestError,
  };
}

/** @param {{phone: string, resendAt: string, isThrottled?: boolean}} sentCode */
export function useSignInCodeForm({ phone, resendAt, isThrottled = false }) {
  const { t } = useTranslation();
  const { haptics } = getDevice();
  const [code, setCode] = useState('');
  const [nextResendAt, setNextResendAt] = useState(resendAt);
  const [wasSent, setWasSent] = useState(!isThrottled);
  const resendDelayS = useCountdown(nextResendAt);

  const verification = useMutation({
    mutationFn: (enteredCode) => verifySignInCode({ phone, code: enteredCode }),
    onSuccess: startSession,
    onError: (error) => {
      haptics.playError();
      // After a connection failure the code may be right, so it stays for another attempt.
      if (!error.isTransient) {
        setCode('');
      }
    },
  });

  const resending = useMutation({
    mutationFn: () => requestSignInCode(phone, getChosenLanguage()),
    onSuccess: (sentCode) => {
      setWasSent(true);
      setNextResendAt(sentCode.resendAt);
      setCode('');
      verification.reset();
      showToast({ message: t('auth.code.resent') });
    },
    onError: showError,
  });

  function changeCode(nextCode) {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate(nextCode);
    } else {
      verification.reset();
    }
  }

  return {
    code,
    changeCode,
    verifyCode: () => verification.mutate(code),
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    isVerifying: verification.isPending,
    errorMessage: getErrorMessage(verification.error),
    wasSent,
    resendDelayS,
    resendCode: () => resending.mutate(),
    isResending: resending.isPending,
  };
}
