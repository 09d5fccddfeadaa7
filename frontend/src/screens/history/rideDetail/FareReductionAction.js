import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, Text, TextField } from '../../../components/ui';
import {
  MAX_REDUCTION_REASON_LENGTH,
  useFareReductionForm,
} from '../../../hooks/operations/useBalances';
import { formatRupees } from '../../../utils/format';

export function FareReductionAction({ ride }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const form = useFareReductionForm(ride, closeSheet);

  return (
    <>
      <Button
        variant="secondary"
        label={t('balances.reduction.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title={t('balances.reduction.title', { amount: formatRupees(form.currentFare) })}
        onClose={closeSheet}
        footer={
          <>
            {form.sendError && <Notice tone="danger" message={form.sendError} />}
            <Button
              label={t('balances.reduction.confirm')}
              disabled={form.reduction === null || form.text.trim() === ''}
              isLoading={form.isSending}
              onPress={form.submitForm}
            />
            <Button isCompact label={t('common.cancel')} variant="text" onPress={closeSheet} />
          </>
        }
      >
        <Text color="textSecondary">{t('balances.reduction.message')}</Text>
        <TextField
          label={t('balances.reduction.fare')}
          inputMode="numeric"
          value={form.fareText}
          error={form.fareError}
          onChangeText={form.setFareText}
        />
        {form.reduction !== null && (
          <Notice
            icon="rotate-ccw"
            tone="accent"
            message={t('balances.reduction.effect', { amount: formatRupees(form.reduction) })}
          />
        )}
        <TextField
          multiline
          label={t('operations.reason')}
          maxLength={MAX_REDUCTION_REASON_LENGTH}
          value={form.text}
          error={form.textError}
          onChangeText={form.setText}
        />
      </ModalSheet>
    </>
  );
}
