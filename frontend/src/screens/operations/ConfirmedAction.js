import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ui';
import { useRecordAction } from '../../hooks/operations/useOperationsDecisions';
import { getErrorMessage } from '../../utils/errorMessage';
import { CardButton } from './RecordCard';

/**
 * A button that applies the action `name` to `recordId` after a confirmation. Its texts are under
 * `operations.actions`, and `textValues` fills their placeholders.
 */
export function ConfirmedAction({ name, recordId, textValues }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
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
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={getText('title')}
        message={getText('message')}
        errorMessage={getErrorMessage(action.error)}
        confirmLabel={getText('confirm')}
        cancelLabel={t('operations.actions.dismiss')}
        isLoading={action.isPending}
        onConfirm={() => action.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}
