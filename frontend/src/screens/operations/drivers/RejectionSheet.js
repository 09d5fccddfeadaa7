import { useTranslation } from 'react-i18next';

import { useDriverRejection } from '../../../hooks/useOperationsDecisions';
import { useSelection } from '../../../hooks/useSelection';
import { DOCUMENT_PARTS } from '../../../utils/onboardingSteps';
import { ReasonSheet } from '../ReasonSheet';
import { CheckboxGroup } from './CheckboxGroup';

export function RejectionSheet({ application, isVisible, onClose, onRejected }) {
  const { t } = useTranslation();
  const parts = useSelection();
  const rejection = useDriverRejection(application, parts.selectedKeys, () => {
    onClose();
    onRejected();
  });

  return (
    <ReasonSheet
      isVisible={isVisible}
      title={t('operations.rejection.title', { name: application.name })}
      message={t('operations.rejection.message')}
      confirmLabel={t('operations.rejection.confirm')}
      isComplete={parts.selectedKeys.length > 0}
      draftKey={`rejection:${application.id}`}
      action={rejection}
      onClose={onClose}
    >
      <CheckboxGroup
        title={t('operations.rejection.parts')}
        keys={DOCUMENT_PARTS}
        getLabel={(part) => t(`operations.documents.${part}`)}
        selection={parts}
      />
    </ReasonSheet>
  );
}
