import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fetchFareRules,
  previewFareRule,
  updateFareRule,
} from '../../services/api/operations/fareRules';
import { operationsKeys } from '../../services/api/queryKeys';
import { getErrorMessage } from '../../utils/errorMessage';
import { FARE_FIELDS, FIELD_UNITS, listChangedFields } from '../../utils/payment/fareRuleFields';
import { useFormValidation } from '../common/useFormValidation';
import { useOperationsAction } from './useOperationsAction';

export function useFareRules() {
  return useQuery({ queryKey: operationsKeys.fareRules, queryFn: fetchFareRules });
}

/** Whether saving `change` would overwrite a colleague's, which `currentRule` already has. */
function isChangeOutdated(change, currentRule) {
  const differsFromCurrent = (values) => listChangedFields(currentRule, values).length > 0;
  return differsFromCurrent(change.rule) && differsFromCurrent(change.values);
}

function validateField(field, values, t) {
  if (values[field] === null) {
    return t(`fares.invalid.${FIELD_UNITS[field].name}`);
  }
  const isNightEmpty = field === 'nightEnd' && values.nightEnd === values.nightStart;
  return isNightEmpty ? t('fares.sameNightTimes') : null;
}

/** @param {import('../../services/api/operations/index').Schemas['FareRuleView']} rule */
export function useFareRuleForm(rule, onSaved) {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState({});
  const getText = (field) => editedTexts[field] ?? String(rule[field]);
  const values = Object.fromEntries(
    FARE_FIELDS.map((field) => [field, FIELD_UNITS[field].parseText(getText(field))]),
  );
  const validation = useFormValidation(
    Object.fromEntries(FARE_FIELDS.map((field) => [field, validateField(field, values, t)])),
  );

  const preview = useMutation({
    mutationFn: (change) => previewFareRule(rule.rideType, change.values),
  });
  const update = useOperationsAction({
    // The previewed values: a field can change while the preview loads.
    mutationFn: () => updateFareRule(rule.rideType, preview.variables.values),
    successMessage: t('fares.saved', { type: t(`common.rideType.${rule.rideType}`) }),
    onSuccess: onSaved,
  });
  const isOutdated = preview.isSuccess && isChangeOutdated(preview.variables, rule);
  const error = update.error ?? preview.error;
  const rejectedFields = error?.details?.fields ?? {};

  function getFieldError(field) {
    const serverError = field in rejectedFields ? t('fares.outOfRange') : null;
    return validation.getFieldError(field) ?? serverError;
  }

  // The invalid field can be scrolled out of view, so the footer names it.
  const invalidField = FARE_FIELDS.find((field) => validation.getFieldError(field));

  function getFooterError() {
    if (invalidField) {
      return t('fares.checkField', { field: t(`fares.fields.${invalidField}`) });
    }
    return isOutdated ? t('fares.changedByColleague') : getErrorMessage(error);
  }

  function setText(field, text) {
    setEditedTexts((texts) => ({ ...texts, [field]: text }));
  }

  function reviewChange() {
    if (validation.validateForm()) {
      update.reset();
      preview.mutate({ rule, values });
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
    hasChanges: listChangedFields(rule, values).length > 0,
    errorMessage: getFooterError(),
    proposal:
      preview.isSuccess && !isOutdated ? { ...preview.variables, sample: preview.data } : null,
    isPreviewing: preview.isPending,
    isSaving: update.isPending,
    reviewChange,
    resumeEditing,
    saveChange: () => update.mutate(),
  };
}
