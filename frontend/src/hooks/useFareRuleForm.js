import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateFareRule } from '../services/fareRules';
import { parseAmount } from '../utils/amount';
import { getErrorMessage } from '../utils/errorMessage';
import { useOperationsAction } from './useOperationsAction';

export const FARE_FIELDS = ['base', 'perKm', 'perMin', 'minimum', 'cancelFee'];

/** @param {import('../services/operations').Schemas['FareRuleView']} rule */
export function useFareRuleForm(rule, onSaved) {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState({});
  const [isValidationShown, setIsValidationShown] = useState(false);
  const getText = (field) => editedTexts[field] ?? String(rule[field]);
  const amounts = Object.fromEntries(
    FARE_FIELDS.map((field) => [field, parseAmount(getText(field))]),
  );

  const update = useOperationsAction({
    mutationFn: () => updateFareRule(rule.rideType, amounts),
    successMessage: t('fares.saved', { type: t(`common.rideType.${rule.rideType}`) }),
    onSuccess: () => {
      setEditedTexts({});
      onSaved();
    },
  });
  const refusedFields = update.error?.details?.fields ?? {};

  function getFieldError(field) {
    if (isValidationShown && amounts[field] === null) {
      return t('fares.invalidAmount');
    }
    return field in refusedFields ? t('fares.outOfRange') : null;
  }

  function setText(field, text) {
    setEditedTexts((texts) => ({ ...texts, [field]: text }));
  }

  function reset() {
    setEditedTexts({});
    update.reset();
  }

  function save() {
    setIsValidationShown(true);
    if (!Object.values(amounts).includes(null)) {
      update.mutate();
    }
  }

  return {
    getText,
    setText,
    getFieldError,
    errorMessage: update.error && getErrorMessage(update.error),
    isSaving: update.isPending,
    reset,
    save,
  };
}
