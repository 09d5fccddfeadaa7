import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, EmptyState, PagedList } from '../../../components/ui';
import { useCheckInDecision, useCheckIns } from '../../../hooks/operations/useDailyVerification';
import { spacing } from '../../../theme';
import { formatTimeOrDate } from '../../../utils/chat/messageTime';
import { getErrorMessage } from '../../../utils/errorMessage';
import { CardButton, RecordCard } from '../RecordCard';
import { DocumentTile } from './DocumentTile';

export function CheckInQueue() {
  const { t } = useTranslation();
  const query = useCheckIns();

  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      emptyState={
        <EmptyState
          illustration="noDrivers"
          title={t('review.selfies.emptyTitle')}
          message={t('review.selfies.emptyMessage')}
        />
      }
      renderItem={({ item, index }) => <CheckInCard checkIn={item} index={index} />}
      // Each rendered selfie is audited as a view, so few are rendered off screen.
      initialNumToRender={2}
      windowSize={3}
    />
  );
}

function CheckInCard({ checkIn, index }) {
  const { t } = useTranslation();
  const match = useCheckInDecision(checkIn, true);
  const mismatch = useCheckInDecision(checkIn, false);
  // A decided card stays in the list until the refetch.
  const isLocked = [match, mismatch].some(({ isPending, isSuccess }) => isPending || isSuccess);

  return (
    <RecordCard
      title={checkIn.driver.name}
      badge={<AvailabilityBadge checkIn={checkIn} />}
      caption={t('review.selfies.takenAt', { time: formatTimeOrDate(checkIn.takenAt) })}
      actions={
        // The key restarts the press guard when this card moves under a finger, as after a decision.
        <Fragment key={index}>
          <CardButton
            label={t('review.selfies.mismatch')}
            disabled={isLocked}
            isLoading={mismatch.isPending}
            onPress={() => mismatch.mutate()}
          />
          <CardButton
            variant="primary"
            label={t('review.selfies.match')}
            disabled={isLocked}
            isLoading={match.isPending}
            onPress={() => match.mutate()}
          />
        </Fragment>
      }
    >
      <View style={styles.selfies}>
        <SelfieTile nameKey="review.selfies.latest" url={checkIn.selfieUrl} />
        <SelfieTile nameKey="operations.status.approved" url={checkIn.approvedSelfieUrl} />
      </View>
    </RecordCard>
  );
}

function AvailabilityBadge({ checkIn: { online, isOnRide } }) {
  const { t } = useTranslation();
  if (isOnRide) {
    return <Badge tone="accent" icon="navigation" label={t('review.selfies.onRide')} />;
  }
  return online ? (
    <Badge tone="success" label={t('operations.assignment.online')} />
  ) : (
    <Badge label={t('operations.assignment.offline')} />
  );
}

function SelfieTile({ nameKey, url }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DocumentTile
      name={t(nameKey)}
      url={url}
      aspectRatio={1}
      onPress={() => navigation.navigate('PhotoViewer', { titleKey: nameKey, url })}
      style={styles.selfie}
    />
  );
}

const styles = StyleSheet.create({
  selfies: { flexDirection: 'row', gap: spacing.sm },
  selfie: { flex: 1 },
});
