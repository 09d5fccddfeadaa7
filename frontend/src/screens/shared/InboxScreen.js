import { useTranslation } from 'react-i18next';

import { Divider, EmptyState, PagedList, Screen } from '../../components';
import { useInbox } from '../../hooks/useInbox';
import { getErrorMessage } from '../../utils/errorMessage';
import { NoticeRow } from './NoticeRow';

const TABS_BY_NOTICE_KIND = {
  verification_approved: 'Home',
  verification_rejected: 'Home',
  account_suspended: 'Home',
  account_restored: 'Home',
  driver_applied: 'Drivers',
  report_filed: 'Reports',
};

const FEE_NOTICE_KINDS = ['fee_charged', 'fee_waived'];

/** Returns the function that opens the subject of `notice`, or undefined if it has none. */
function getNoticeAction({ kind, ticketId, rideId }, navigation) {
  if (kind in TABS_BY_NOTICE_KIND) {
    return () => navigation.popTo('Tabs', { screen: TABS_BY_NOTICE_KIND[kind] });
  }
  if (FEE_NOTICE_KINDS.includes(kind)) {
    return () => navigation.navigate('Fees');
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
        errorMessage={query.error && getErrorMessage(query.error)}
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
