import { useTranslation } from 'react-i18next';

import { FilterPills, ModalSheet, Text, TextField } from '../../../components/ui';
import { useSettlementForm } from '../../../hooks/operations/useBalances';
import { FormSheetFooter } from '../FormSheetFooter';
import { MAX_REFERENCE_LENGTH } from '../ReferencedAction';

const PAYEES = ['driver', 'operator'];

export function SettlementSheet({ driverId, name, statement, onClose }) {
  const { t } = useTranslation();
  const form = useSettlementForm({ driverId, statement, onRecorded: onClose });

  return (
    <ModalSheet
      isVisible
      title={t('balances.settlement.title', { name })}
      onClose={onClose}
      footer={
        <FormSheetFooter
          errorMessage={form.sendError}
          label={t(
            form.isOverpayment
              ? 'balances.settlement.confirmOverpayment'
              : 'balances.settlement.confirm',
          )}
          isLoading={form.isSending}
          onPress={form.submitForm}
          onCancel={onClose}
        />
      }
    >
      <Text color="textSecondary">{t('balances.settlement.message')}</Text>
      <FilterPills
        filters={PAYEES}
        selectedFilter={form.payee}
        getLabel={(payee) => t(`balances.settlement.paidTo.${payee}`)}
        onSelect={form.selectPayee}
      />
      <TextField
        selectTextOnFocus
        label={t('balances.settlement.amount')}
        inputMode="decimal"
        value={form.amountText}
        error={form.getFieldError('amount')}
        onChangeText={form.setAmountText}
      />
      <TextField
        label={t('balances.settlement.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_REFERENCE_LENGTH}
        value={form.referenceText}
        error={form.getFieldError('reference')}
        onChangeText={form.setReferenceText}
      />
    </ModalSheet>
  );
}
