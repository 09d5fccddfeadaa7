import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../utils/serverClock';
import { parseValidUntil } from '../../utils/validUntil';

/** The state of a `ValidUntilField`. Its error is hidden from an edit until the next validation. */
export function useValidUntilField({ isRequired = false } = {}) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const { date, error } = parseValidUntil(text, getServerNow());
  const errorCode = error ?? (isRequired && !date ? 'required' : null);

  function changeText(newText) {
    setText(newText);
    setIsErrorVisible(false);
  }

  /** Shows the error, if any. Returns whether the text is valid. */
  function validateField() {
    setIsErrorVisible(true);
    return !errorCode;
  }

  return {
    text,
    date,
    errorMessage: isErrorVisible && errorCode ? t(`review.validity.error.${errorCode}`) : null,
    changeText,
    validateField,
  };
}
