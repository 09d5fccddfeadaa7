import { useTranslation } from 'react-i18next';

import { useDriverRejection } from '../../../hooks/useDriverReview';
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
      title={t('review.rejection.title', { name: application.name })}
      message={t('review.rejection.message')}
      confirmLabel={t('review.rejection.confirm')}
      isComplete={parts.selectedKeys.length > 0}
      draftKey={`rejection:${application.id}`}
      action={rejection}
      onClose={onClose}
    >
      <CheckboxGroup
        title={t('review.rejection.parts')}
        keys={DOCUMENT_PARTS}
        getLabel={(part) => t(`review.documents.${part}`)}
        selection={parts}
      />
    </ReasonSheet>
  );
}
