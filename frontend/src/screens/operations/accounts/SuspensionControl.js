import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useSuspensionChange } from '../../../hooks/operations/useOperationsDecisions';
import { ReasonSheet } from '../ReasonSheet';

const SUSPEND = { name: 'suspend', icon: 'slash', variant: 'danger' };
const UPHOLD = { ...SUSPEND, name: 'uphold' };
const UNSUSPEND = { name: 'unsuspend', icon: 'rotate-ccw', variant: 'primary' };

function listChanges({ awaitsSuspensionReview, status, suspendedAt }) {
  if (awaitsSuspensionReview) {
    return [UPHOLD, UNSUSPEND];
  }
  const isSuspended = status === 'deleted' ? suspendedAt !== null : status === 'suspended';
  return [isSuspended ? UNSUSPEND : SUSPEND];
}

export function SuspensionControl({ account }) {
  // The key closes an open sheet when another operator changes the status first.
  return listChanges(account).map((change) => (
    <StatusChange key={change.name} account={account} change={change} />
  ));
}

function StatusChange({ account: { id, name, status }, change }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const action = useSuspensionChange({ id, name, status }, change.name, closeSheet);

  return (
    <>
      <Button
        icon={change.icon}
        label={t(`operations.${change.name}.open`)}
        variant="secondary"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReasonSheet
        isVisible={isSheetVisible}
        title={t(`operations.${change.name}.title`, { name, context: status })}
        message={t(`operations.${change.name}.message`, { context: status })}
        confirmLabel={t(`operations.${change.name}.confirm`, { context: status })}
        confirmVariant={change.variant}
        draftKey={`${change.name}:${id}`}
        action={action}
        onClose={closeSheet}
      />
    </>
  );
}
