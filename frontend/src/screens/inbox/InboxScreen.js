import { useTranslation } from 'react-i18next';

import { Divider, EmptyState, PagedList, Screen } from '../../components/ui';
import { useInbox } from '../../hooks/common/useInbox';
import { getErrorMessage } from '../../utils/errorMessage';
import { NoticeRow } from './NoticeRow';

const TABS_BY_NOTICE_KIND = {
  verification_approved: { screen: 'Home' },
  verification_rejected: { screen: 'Home' },
  approval_withdrawn: { screen: 'Home' },
  account_suspended: { screen: 'Home' },
  account_restored: { screen: 'Home' },
  offers_missed: { screen: 'Home' },
  reservation_reminder: { screen: 'Home' },
  document_expiring: { screen: 'Home' },
  document_expired: { screen: 'Home' },
  renewal_approved: { screen: 'Profile' },
  renewal_rejected: { screen: 'Home' },
  selfie_mismatch: { screen: 'Home' },
  series_ended: { screen: 'Rides' },
  driver_applied: { screen: 'Drivers' },
  report_filed: { screen: 'Support', params: { queue: 'reports' } },
};

const FEE_NOTICE_KINDS = ['fee_charged', 'fee_waived', 'fee_upheld'];
const RESERVATION_NOTICE_KINDS = ['reservation_assigned', 'reservation_cancelled'];

/** Returns the function that opens the subject of `notice`, or undefined if it has none. */
function getNoticeAction({ kind, ticketId, rideId, scheduledRideId }, navigation) {
  if (kind in TABS_BY_NOTICE_KIND) {
    return () => navigation.popTo('Tabs', TABS_BY_NOTICE_KIND[kind]);
  }
  if (FEE_NOTICE_KINDS.includes(kind)) {
    return () => navigation.navigate('Fees');
  }
  if (kind === 'settlement_recorded') {
    return () => navigation.navigate('Statement');
  }
  if (RESERVATION_NOTICE_KINDS.includes(kind)) {
    return () => navigation.navigate('Reservations', { filter: 'reserved' });
  }
  if (scheduledRideId) {
    return () => navigation.navigate('UpcomingRide', { scheduledRideId });
  }
  if (ticketId) {
    return () => navigation.navigate('Ticket', { ticketId });
  }
  if (rideId) {
    return () => navigation.navigate('RideDetail', { rideId });
  }
  return undefined;
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, isUnread } = useInbox();

  return (
    <Screen isScrollable={false} title={t('inbox.title')} onBack={() => navigation.goBack()}>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="support"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: notice }) => (
          <NoticeRow
            notice={notice}
            isUnread={isUnread(notice)}
            onPress={getNoticeAction(notice, navigation)}
          />
        )}
      />
    </Screen>
  );
}
