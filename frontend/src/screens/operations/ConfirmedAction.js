import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../components';
import { useOperationsAction } from '../../hooks/useOperationsAction';
import { getErrorMessage } from '../../utils/errorMessage';

/**
 * A button that calls `sendRequest` after a confirmation. `name` selects its texts under
 * `operations.actions`, and `textValues` fills their placeholders.
 */
export function ConfirmedAction({ name, textValues, sendRequest }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getText = (key) => t(`operations.actions.${name}.${key}`, textValues);
  const closeSheet = () => setIsSheetVisible(false);
  const action = useOperationsAction({
    mutationFn: sendRequest,
    successMessage: getText('done'),
    onSuccess: closeSheet,
  });

  function openSheet() {
    action.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button isCompact variant="secondary" label={getText('open')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={getText('title')}
        message={getText('message')}
        errorMessage={action.error && getErrorMessage(action.error)}
        confirmLabel={getText('confirm')}
        cancelLabel={t('operations.actions.dismiss')}
        isLoading={action.isPending}
        onConfirm={() => action.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}
