import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Text } from '../../../components';
import { useReportDecision } from '../../../hooks/useReports';
import { formatDateAndTime } from '../../../utils/messageTime';
import { PersonRow } from '../PersonRow';
import { CardButton, RecordCard } from '../RecordCard';
import { StatusBadge } from '../StatusBadge';

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const { id, status, reporter, reportedUser } = report;

  return (
    <RecordCard
      title={t(`support.report.reason.${report.reason}`)}
      caption={formatDateAndTime(report.createdAt)}
      badge={<StatusBadge status={status} />}
      rideId={report.rideId}
      actions={
        status === 'open' && (
          <>
            <DecisionButton reportId={id} status="dismissed" variant="secondary" />
            <DecisionButton reportId={id} status="actioned" variant="primary" />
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

function DecisionButton({ reportId, status, variant }) {
  const { t } = useTranslation();
  const decision = useReportDecision(reportId, status);

  return (
    <CardButton
      label={t(`reports.decide.${status}`)}
      variant={variant}
      isLoading={decision.isPending}
      onPress={() => decision.mutate()}
    />
  );
}
