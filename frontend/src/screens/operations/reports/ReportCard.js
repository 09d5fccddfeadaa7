import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, Divider, Text } from '../../../components/ui';
import { useReportDecision } from '../../../hooks/operations/useReports';
import { formatDateAndTime } from '../../../utils/chat/messageTime';
import { PersonRow } from '../PersonRow';
import { CardButton, RecordCard } from '../RecordCard';
import { StatusBadge } from '../StatusBadge';

export function ReportCard({ report, index }) {
  const { t } = useTranslation();
  const { status, reporter, reportedUser } = report;

  return (
    <RecordCard
      title={t(`support.report.reason.${report.reason}`)}
      caption={formatDateAndTime(report.createdAt)}
      badge={<StatusBadge status={status} />}
      rideId={report.rideId}
      actions={
        status === 'open' && (
          <>
            <DismissButton report={report} />
            {/* The key restarts the press guard when this card moves under a finger. */}
            <MarkActionedButton key={index} report={report} />
          </>
        )
      }
    >
      <Text>{report.text}</Text>
      <View>
        <Divider />
        <PersonRow person={reportedUser} subtitle={t(`reports.reported.${reportedUser.role}`)} />
        <PersonRow person={reporter} subtitle={t(`reports.reporter.${reporter.role}`)} />
      </View>
    </RecordCard>
  );
}

function DismissButton({ report }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const decision = useReportDecision(report, 'dismissed');
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <CardButton label={t('reports.decide.dismissed')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('reports.dismissal.title')}
        message={t('reports.dismissal.message', { name: report.reportedUser.name })}
        confirmLabel={t('reports.dismissal.confirm')}
        cancelLabel={t('reports.dismissal.cancel')}
        isLoading={decision.isPending}
        onConfirm={() => decision.mutate(undefined, { onSettled: closeSheet })}
        onCancel={closeSheet}
      />
    </>
  );
}

function MarkActionedButton({ report }) {
  const { t } = useTranslation();
  const decision = useReportDecision(report, 'actioned');

  return (
    <CardButton
      label={t('reports.decide.actioned')}
      variant="primary"
      isLoading={decision.isPending}
      onPress={() => decision.mutate()}
    />
  );
}
