import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, PagedList } from '../../../components/ui';
import { useExpiringDocuments } from '../../../hooks/operations/useDailyVerification';
import { spacing } from '../../../theme';
import { formatTimeOrDate } from '../../../utils/chat/messageTime';
import { getErrorMessage } from '../../../utils/errorMessage';
import { PersonRow } from '../PersonRow';
import { ValidityRow } from './DocumentValidity';

export function ExpiringQueue() {
  const { t } = useTranslation();
  const query = useExpiringDocuments();

  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={
        <EmptyState
          illustration="emptyHistory"
          title={t('review.renewal.emptyTitle')}
          message={t('review.renewal.emptyMessage')}
        />
      }
      keyExtractor={({ driver, document }) => `${driver.id}:${document}`}
      renderItem={({ item }) => <ExpiringCard expiringDocument={item} />}
    />
  );
}

function ExpiringCard({ expiringDocument }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driver, renewal } = expiringDocument;
  const renewalLabel = renewal
    ? t('review.renewal.sentAt', { time: formatTimeOrDate(renewal.submittedAt) })
    : t('review.renewal.none');

  return (
    <Card style={styles.card}>
      <PersonRow person={driver} subtitle={renewalLabel} />
      <ValidityRow validity={expiringDocument} />
      {renewal && (
        <Button
          isCompact
          label={t('review.renewal.title')}
          onPress={() => navigation.navigate('RenewalReview', { expiringDocument })}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, marginBottom: spacing.md },
  button: { marginTop: spacing.md },
});
