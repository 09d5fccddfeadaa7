import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  ErrorState,
  Icon,
  ListRow,
  ModalSheet,
  SkeletonRows,
  Text,
} from '../../../components/ui';
import { useTimeZone } from '../../../hooks/common/useConfig';
import {
  getActionErrorMessage,
  useOperationsAction,
} from '../../../hooks/operations/useOperationsAction';
import { useCandidates } from '../../../hooks/operations/useOperationsQueries';
import { assignDriver } from '../../../services/api/reservations';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatPlate, preventWrapping } from '../../../utils/format';
import { formatPickupTime } from '../../../utils/scheduling/serviceTime';
import { FormSheetFooter } from '../FormSheetFooter';

export function AssignmentSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [driverId, setDriverId] = useState(null);
  const assignment = useOperationsAction({
    mutationFn: () => assignDriver(ride.id, driverId),
    successMessage: t('operations.assignment.done'),
    onSuccess: onClose,
  });
  // An assigned driver is no candidate, so a refetch would remove the selection before a retry.
  const isUnconfirmed = assignment.isPending || assignment.error?.isOutcomeUnknown;
  const query = useCandidates(ride.id, { enabled: !isUnconfirmed });
  const hasSelection = query.data?.some(({ id }) => id === driverId);

  function selectDriver(id) {
    assignment.reset();
    setDriverId(id);
  }

  return (
    <ModalSheet
      isVisible
      title={t('operations.assignment.title')}
      onClose={onClose}
      footer={
        <FormSheetFooter
          errorMessage={getActionErrorMessage(assignment.error)}
          label={t('operations.assignment.confirm')}
          disabled={!hasSelection}
          isLoading={assignment.isPending}
          onPress={() => assignment.mutate()}
          onCancel={onClose}
        />
      }
    >
      <Text color="textSecondary">
        {t('operations.assignment.message', {
          time: formatPickupTime(ride.pickupAt, timeZone),
          route: t('earnings.route', { pickup: ride.pickup.area, drop: ride.drop.area }),
        })}
      </Text>
      <CandidateList
        query={query}
        selectedId={driverId}
        disabled={assignment.isPending}
        onSelect={selectDriver}
      />
    </ModalSheet>
  );
}

function CandidateList({ query, selectedId, disabled, onSelect }) {
  const { t } = useTranslation();
  const { data: candidates, error, refetch } = query;

  if (!candidates && error) {
    return <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />;
  }
  if (!candidates) {
    return <SkeletonRows rowCount={2} />;
  }
  if (candidates.length === 0) {
    return (
      <ListRow
        icon="user-x"
        title={t('operations.assignment.emptyTitle')}
        subtitle={t('operations.assignment.emptyMessage')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('operations.tabs.drivers')}>
      {candidates.map((candidate) => (
        <CandidateRow
          key={candidate.id}
          candidate={candidate}
          isSelected={candidate.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(candidate.id)}
        />
      ))}
    </View>
  );
}

function CandidateRow({ candidate: { name, plate, ratingAvg, online }, isSelected, ...rowProps }) {
  const { t } = useTranslation();
  const details = [
    preventWrapping(formatPlate(plate)),
    ratingAvg === null ? t('driver.home.notRated') : preventWrapping(`★ ${ratingAvg.toFixed(1)}`),
    t(online ? 'operations.assignment.online' : 'operations.assignment.offline'),
  ];

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details.join(' · ')}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          color={isSelected ? 'accent' : 'borderInput'}
        />
      }
      {...rowProps}
    />
  );
}
