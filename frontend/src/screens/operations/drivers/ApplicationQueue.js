import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Divider,
  EmptyState,
  FilterPills,
  ListRow,
  PagedList,
} from '../../../components/ui';
import { useSingleSelection } from '../../../hooks/common/useSelection';
import { useApplications } from '../../../hooks/operations/useDriverReview';
import { formatDateAndTime } from '../../../utils/chat/messageTime';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatPlate } from '../../../utils/format';

const FILTERS = ['pending', 'approved', 'rejected'];

export function ApplicationQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [verification, setVerification] = useSingleSelection('pending');
  const query = useApplications(verification);

  function renderApplication({ item: { id, name, vehicle, submittedAt } }) {
    const vehicleLine = `${t(`common.rideType.${vehicle.type}`)} · ${formatPlate(vehicle.plate)}`;
    const timeLine = t('review.appliedAt', { time: formatDateAndTime(submittedAt) });
    // The row shows initials: each fetch of the selfie would be logged as a document view.
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${vehicleLine}\n${timeLine}`}
        onPress={() => navigation.navigate('DriverReview', { driverId: id })}
      />
    );
  }

  return (
    <>
      <FilterPills
        filters={FILTERS}
        selectedFilter={verification}
        getLabel={(filter) => t(`operations.status.${filter}`)}
        onSelect={setVerification}
      />
      <PagedList
        key={verification}
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="noDrivers"
            title={t(`review.queue.empty.${verification}`)}
            message={t('review.queue.empty.message')}
          />
        }
        renderItem={renderApplication}
        ItemSeparatorComponent={Divider}
      />
    </>
  );
}
