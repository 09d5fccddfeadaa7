import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFareRules, previewFareRule, updateFareRule } from '../../services/api/fareRules';
import { getErrorMessage } from '../../utils/errorMessage';
import { parseAmount } from '../../utils/payment/amount';
import { useOperationsAction } from './useOperationsAction';

export function useFareRules() {
  return useQuery({ queryKey: ['operations', 'fareRules'], queryFn: fetchFareRules });
}

export const FARE_FIELDS = ['base', 'perKm', 'perMin', 'minimum', 'cancelFee'];

export function listChangedFields(rule, amounts) {
  return FARE_FIELDS.filter((field) => amounts[field] !== rule[field]);
}

/** @param {import('../../services/api/operations').Schemas['FareRuleView']} rule */
export function useFareRuleForm(rule, onSaved) {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState({});
  const [isValidationShown, setIsValidationShown] = useState(false);
  const getText = (field) => editedTexts[field] ?? String(rule[field]);
  const amounts = Object.fromEntries(
    FARE_FIELDS.map((field) => [field, parseAmount(getText(field))]),
  );

  const preview = useMutation({
    mutationFn: (proposedAmounts) => previewFareRule(rule.rideType, proposedAmounts),
  });
  const update = useOperationsAction({
    // The previewed amounts: a field can change while the preview loads.
    mutationFn: () => updateFareRule(rule.rideType, preview.variables),
    successMessage: t('fares.saved', { type: t(`common.rideType.${rule.rideType}`) }),
    onSuccess: onSaved,
  });
  const error = update.error ?? preview.error;
  const refusedFields = error?.details?.fields ?? {};

  function getFieldError(field) {
    if (isValidationShown && amounts[field] === null) {
      return t('fares.invalidAmount');
    }
    return field in refusedFields ? t('fares.outOfRange') : null;
  }

  function setText(field, text) {
    setEditedTexts((texts) => ({ ...texts, [field]: text }));
  }

  function reviewChange() {
    setIsValidationShown(true);
    if (!Object.values(amounts).includes(null)) {
      preview.mutate(amounts);
    }
  }

  function resumeEditing() {
    preview.reset();
    update.reset();
  }

  return {
    getText,
    setText,
    getFieldError,
    hasChanges: listChangedFields(rule, amounts).length > 0,
    errorMessage: getErrorMessage(error),
    proposal: preview.isSuccess ? { amounts: preview.variables, sample: preview.data } : null,
    isPreviewing: preview.isPending,
    isSaving: update.isPending,
    reviewChange,
    resumeEditing,
    saveChange: () => update.mutate(),
  };
}
