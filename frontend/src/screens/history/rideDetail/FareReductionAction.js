import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, TextField } from '../../../components/ui';
import { useFareReductionForm } from '../../../hooks/operations/useBalances';
import { formatRupees } from '../../../utils/format';
import { ReasonSheet } from '../../operations/ReasonSheet';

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
      <ReasonSheet
        isVisible={isSheetVisible}
        title={t('balances.reduction.title', { amount: formatRupees(ride.finalFare) })}
        message={t('balances.reduction.message')}
        confirmLabel={t('balances.reduction.confirm')}
        confirmVariant="primary"
        isComplete={form.reduction !== null}
        draftKey={`fareReduction:${ride.id}`}
        action={form.action}
        onClose={closeSheet}
      >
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
      </ReasonSheet>
    </>
  );
}
