import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Divider, ListRow, Text, TextLink } from '../../../components';
import { useReportDecision } from '../../../hooks/useOperationsDecisions';
import { spacing } from '../../../theme';
import { formatDateAndTime } from '../../../utils/messageTime';
import { StatusBadge } from '../StatusBadge';

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reporter, reportedUser } = report;
  const openAccount = ({ id }) => navigation.navigate('Account', { userId: id });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="heading">{t(`support.report.reason.${report.reason}`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatDateAndTime(report.createdAt)}
          </Text>
        </View>
        <StatusBadge status={report.status} />
      </View>
      <Text>{report.text}</Text>
      <View>
        <Divider />
        <ListRow
          leading={<Avatar name={reportedUser.name} />}
          title={reportedUser.name}
          subtitle={t(`operations.reports.reported.${reportedUser.role}`)}
          trailing={
            reportedUser.status === 'active' ? null : <StatusBadge status={reportedUser.status} />
          }
          onPress={() => openAccount(reportedUser)}
        />
        <Divider />
        <View style={styles.row}>
          <TextLink
            label={t('operations.reports.reporter', { name: reporter.name })}
            onPress={() => openAccount(reporter)}
            style={styles.fill}
          />
          <TextLink
            label={t('operations.reports.openRide')}
            onPress={() => navigation.navigate('RideDetail', { rideId: report.rideId })}
          />
        </View>
        {report.status === 'open' && (
          <View style={styles.row}>
            <DecisionButton reportId={report.id} status="dismissed" variant="secondary" />
            <DecisionButton reportId={report.id} status="actioned" variant="primary" />
          </View>
        )}
      </View>
    </Card>
  );
}

function DecisionButton({ reportId, status, variant }) {
  const { t } = useTranslation();
  const decision = useReportDecision(reportId, status);

  return (
    <Button
      isCompact
      label={t(`operations.reports.decide.${status}`)}
      variant={variant}
      isLoading={decision.isPending}
      onPress={() => decision.mutate()}
      style={styles.decision}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  decision: { flexGrow: 1, flexShrink: 1, marginTop: spacing.xs },
});
