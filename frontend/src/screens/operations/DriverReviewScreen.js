import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Text } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import {
  APPROVAL_CHECKS,
  useApplication,
  useDriverApproval,
  useQueuePosition,
} from '../../hooks/operations/useDriverReview';
import { spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';
import { VehicleCard } from '../ride/VehicleCard';
import { ApplicationNotes, SamePlateDrivers } from './drivers/ApplicationNotes';
import { CheckboxGroup } from './drivers/CheckboxGroup';
import { DocumentGrid } from './drivers/DocumentGrid';
import { RecordedValidity, ValidityForm } from './drivers/DocumentValidity';
import { RejectionSheet } from './drivers/RejectionSheet';
import { LoadingScreen } from './LoadingScreen';
import { PersonHeader } from './PersonHeader';

export function DriverReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.driverId);
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={t('review.title')} query={query} onBack={goBack} />;
  }
  const { submittedAt, name, verification } = query.data;
  // The key clears a checklist that was ticked for other documents, another name or status.
  return (
    <ApplicationReview
      key={`${submittedAt}:${name}:${verification}`}
      application={query.data}
      onRefresh={query.refetch}
      onClose={goBack}
    />
  );
}

function ApplicationReview({ application, onRefresh, onClose }) {
  const { t } = useTranslation();
  const { name, verification, submittedAt, suspensionReason, samePlateDrivers } = application;
  const selfie = useAuthorizedImage(application.documentUrls.selfie);
  const approval = useDriverApproval(application, onClose);
  const [isRejecting, setIsRejecting] = useState(false);
  const isApproved = verification === 'approved';
  const hasRecordedDate = application.documents.some(({ validUntil }) => validUntil);
  const hasTypedDate = Object.values(approval.dateFields).some(({ text }) => text !== '');
  const openRejection = () => setIsRejecting(true);

  const footers = {
    pending: (
      <DecisionButtons
        approval={approval}
        rejectLabel={t('review.reject')}
        onReject={openRejection}
      />
    ),
    rejected: (
      <DecisionButtons
        approval={approval}
        rejectLabel={t('review.amend')}
        onReject={openRejection}
      />
    ),
    approved: hasTypedDate ? (
      <Button
        label={t('review.validity.save')}
        isLoading={approval.isApproving}
        onPress={approval.approve}
      />
    ) : (
      <Button label={t('review.withdraw')} variant="secondary" onPress={openRejection} />
    ),
  };

  return (
    <Screen
      title={t('review.title')}
      onBack={onClose}
      onRefresh={onRefresh}
      headerRight={verification === 'pending' && <QueuePosition driverId={application.id} />}
      footer={footers[verification]}
    >
      <PersonHeader
        name={name}
        caption={t('review.appliedAt', { time: formatDateAndTime(submittedAt) })}
        photo={selfie}
        status={suspensionReason ? 'suspended' : verification}
      />
      <ApplicationNotes application={application} />
      <VehicleCard vehicle={application.vehicle} />
      {samePlateDrivers.length > 0 && <SamePlateDrivers drivers={samePlateDrivers} />}
      <DocumentGrid application={application} />
      {(isApproved || hasRecordedDate) && <RecordedValidity documents={application.documents} />}
      {!isApproved && (
        <CheckboxGroup
          title={t('review.checklist')}
          keys={APPROVAL_CHECKS}
          getLabel={(check) => t(`review.checks.${check}`)}
          selection={approval.checks}
        />
      )}
      <ValidityForm dateFields={approval.dateFields} />
      <RejectionSheet
        application={application}
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
        onRejected={onClose}
      />
    </Screen>
  );
}

function QueuePosition({ driverId }) {
  const { t } = useTranslation();
  const queuePosition = useQueuePosition(driverId);
  return (
    queuePosition && (
      <Text variant="bodySmallStrong" color="textSecondary">
        {t('review.queuePosition', queuePosition)}
      </Text>
    )
  );
}

function DecisionButtons({
  approval: { remainingCheckCount, isApproving, approve },
  rejectLabel,
  onReject,
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text aria-live="polite" variant="bodySmall" color="textSecondary" align="center">
        {t('review.remainingChecks', { count: remainingCheckCount })}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={rejectLabel}
          variant="secondary"
          disabled={isApproving}
          onPress={onReject}
          style={styles.reject}
        />
        <Button
          icon="check"
          label={t('review.approve')}
          disabled={remainingCheckCount > 0}
          isLoading={isApproving}
          onPress={approve}
          style={styles.approve}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  reject: { flexGrow: 1, paddingHorizontal: spacing.md },
  approve: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
});
