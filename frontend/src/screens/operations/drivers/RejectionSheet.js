import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { useSelection } from '../../../hooks/common/useSelection';
import { useDriverRejection } from '../../../hooks/operations/useDriverReview';
import { saveMessageDraft, useMessageDraftStore } from '../../../stores/messageDraftStore';
import { DOCUMENT_PARTS } from '../../../utils/onboardingSteps';
import { ReasonSheet } from '../ReasonSheet';
import { CheckboxGroup } from './CheckboxGroup';

const DECISIONS = { pending: 'rejection', approved: 'withdrawal', rejected: 'amendment' };

/** Rejects an application, withdraws an approval or amends a rejection, by `verification`. */
export function RejectionSheet({ application, isVisible, onClose, onRejected }) {
  const { t } = useTranslation();
  const { id, name, verification, rejectionReason, rejectedParts, activeRideStatus } = application;
  const decision = DECISIONS[verification];
  const draftKey = `${decision}:${id}`;
  const parts = useSelection(rejectedParts);
  const rejection = useDriverRejection(application, {
    parts: parts.selectedKeys,
    successMessage: t(`review.${decision}.done`, { name }),
    onSuccess: () => {
      onClose();
      onRejected();
    },
  });

  useEffect(() => {
    if (isVisible && rejectionReason && !useMessageDraftStore.getState()[draftKey]) {
      saveMessageDraft(draftKey, rejectionReason);
    }
  }, [isVisible, draftKey, rejectionReason]);

  return (
    <ReasonSheet
      isVisible={isVisible}
      title={t(`review.${decision}.title`, { name })}
      message={t(`review.${decision}.message`)}
      notice={decision === 'withdrawal' && <RideConsequence rideStatus={activeRideStatus} />}
      confirmLabel={t(`review.${decision}.confirm`)}
      confirmVariant={decision === 'amendment' ? 'primary' : 'danger'}
      isComplete={parts.selectedKeys.length > 0}
      draftKey={draftKey}
      action={rejection}
      onClose={onClose}
    >
      <CheckboxGroup
        isGrid
        title={t('review.rejection.parts')}
        keys={DOCUMENT_PARTS}
        getLabel={(part) => t(`review.documents.${part}`)}
        selection={parts}
      />
    </ReasonSheet>
  );
}

function RideConsequence({ rideStatus }) {
  const { t } = useTranslation();
  if (!rideStatus) {
    return <Notice message={t('review.withdrawal.noRide')} />;
  }
  const messageKey =
    rideStatus === 'in_trip' ? 'review.withdrawal.inTrip' : 'review.withdrawal.beforeTrip';
  return <Notice tone="danger" message={t(messageKey)} />;
}
