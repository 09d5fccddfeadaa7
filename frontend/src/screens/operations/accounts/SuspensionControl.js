import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useSuspensionChange } from '../../../hooks/useOperationsDecisions';
import { ReasonSheet } from '../ReasonSheet';

const SUSPEND = { name: 'suspend', icon: 'slash', variant: 'danger' };
const UNSUSPEND = { name: 'unsuspend', icon: 'rotate-ccw', variant: 'primary' };

export function SuspensionControl({ account }) {
  const change = account.status === 'suspended' ? UNSUSPEND : SUSPEND;
  // The key closes an open sheet when a colleague changes the status first.
  return <StatusChange key={change.name} account={account} change={change} />;
}

function StatusChange({ account: { id, name }, change }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const action = useSuspensionChange({ id, name }, change.name, closeSheet);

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
        title={t(`operations.${change.name}.title`, { name })}
        message={t(`operations.${change.name}.message`)}
        confirmLabel={t(`operations.${change.name}.confirm`)}
        confirmVariant={change.variant}
        draftKey={`${change.name}:${id}`}
        action={action}
        onClose={closeSheet}
      />
    </>
  );
}
