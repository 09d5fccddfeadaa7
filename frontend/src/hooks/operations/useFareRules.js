import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFareRules, previewFareRule, updateFareRule } from '../../services/api/fareRules';
import { operationsKeys } from '../../services/api/queryKeys';
import { getErrorMessage } from '../../utils/errorMessage';
import { parseAmount } from '../../utils/payment/amount';
import { useFormValidation } from '../common/useFormValidation';
import { useOperationsAction } from './useOperationsAction';

export function useFareRules() {
  return useQuery({ queryKey: operationsKeys.fareRules, queryFn: fetchFareRules });
}

export const FARE_FIELDS = ['base', 'perKm', 'perMin', 'minimum', 'cancelFee'];

export function listChangedFields(rule, amounts) {
  return FARE_FIELDS.filter((field) => amounts[field] !== rule[field]);
}

/** @param {import('../../services/api/operations').Schemas['FareRuleView']} rule */
export function useFareRuleForm(rule, onSaved) {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState({});
  const getText = (field) => editedTexts[field] ?? String(rule[field]);
  const amounts = Object.fromEntries(
    FARE_FIELDS.map((field) => [field, parseAmount(getText(field))]),
  );
  const validation = useFormValidation(
    Object.fromEntries(
      FARE_FIELDS.map((field) => [field, amounts[field] === null && t('fares.invalidAmount')]),
    ),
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
  const rejectedFields = error?.details?.fields ?? {};

  function getFieldError(field) {
    const serverError = field in rejectedFields ? t('fares.outOfRange') : null;
    return validation.getFieldError(field) ?? serverError;
  }

  function setText(field, text) {
    setEditedTexts((texts) => ({ ...texts, [field]: text }));
  }

  function reviewChange() {
    if (validation.validateForm()) {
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
