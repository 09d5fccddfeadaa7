import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmSheet } from '../../components/ui';
import { useDisputedFee, useTicketClosure } from '../../hooks/support/useTickets';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';

/** Render it for an open ticket only: the sheet closes when the button unmounts. */
export function CloseTicketButton({ ticket }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closure = useTicketClosure(ticket.id);
  const fee = useDisputedFee(ticket);

  function getMessage() {
    const { name, status } = ticket.user;
    if (fee?.isHeld) {
      return t('operations.fees.closureUpholds', { name, amount: formatRupees(fee.amount) });
    }
    return status === 'deleted'
      ? t('support.closure.ownerDeleted')
      : t('support.closure.message', { name });
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('support.closure.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('support.closure.title')}
        message={getMessage()}
        errorMessage={getErrorMessage(closure.error)}
        confirmLabel={t('support.closure.confirm')}
        cancelLabel={t('support.closure.cancel')}
        isLoading={closure.isPending}
        onConfirm={() => closure.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
