import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet, Text, TextField } from '../../components/ui';
import { useRecordAction } from '../../hooks/operations/useOperationsDecisions';
import { getErrorMessage } from '../../utils/errorMessage';
import { FormSheetFooter } from './FormSheetFooter';
import { CardButton } from './RecordCard';

export const MAX_REFERENCE_LENGTH = 100;

/** A `ConfirmedAction` that records a transfer of money, and so requires its reference. */
export function ReferencedAction({ name, recordId, textValues }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [referenceText, setReferenceText] = useState('');
  const reference = referenceText.trim();
  const getText = (key) => t(`operations.actions.${name}.${key}`, textValues);
  const closeSheet = () => setIsSheetVisible(false);
  const action = useRecordAction(name, recordId, {
    successMessage: getText('done'),
    onClose: closeSheet,
  });

  function openSheet() {
    action.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <CardButton label={getText('open')} onPress={openSheet} />
      <ModalSheet
        isVisible={isSheetVisible}
        title={getText('title')}
        onClose={closeSheet}
        footer={
          <FormSheetFooter
            errorMessage={getErrorMessage(action.error)}
            label={getText('confirm')}
            disabled={reference === ''}
            isLoading={action.isPending}
            onPress={() => action.mutate(reference)}
            onCancel={closeSheet}
          />
        }
      >
        <Text color="textSecondary">{getText('message')}</Text>
        <TextField
          label={getText('reference')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_REFERENCE_LENGTH}
          value={referenceText}
          onChangeText={setReferenceText}
        />
      </ModalSheet>
    </>
  );
}
