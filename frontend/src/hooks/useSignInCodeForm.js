import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignInCode, verifySignInCode } from '../services/auth';
import { getChosenLanguage } from '../stores/languageStore';
import { startSession } from '../stores/sessionStore';
import { getErrorMessage } from '../utils/errorMessage';
import { useCountdown } from './useCountdown';
import { useHaptics } from './useHaptics';
import { useToast } from './useToast';

export const SIGN_IN_CODE_LENGTH = 6;

/** @param {{phone: string, resendAt: string, isThrottled?: boolean}} sentCode */
export function useSignInCodeForm({ phone, resendAt, isThrottled = false }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { showToast, showError } = useToast();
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
    errorMessage: verification.error && getErrorMessage(verification.error),
    wasSent,
    resendDelayS,
    resendCode: () => resending.mutate(),
    isResending: resending.isPending,
  };
}
