import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FilterPills, Screen } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import { useAccountRecord } from '../../hooks/operations/useOperationsQueries';
import { spacing } from '../../theme';
import { AccountFeeList } from './accounts/AccountFeeList';
import { AccountRideList } from './accounts/AccountRideList';
import { AccountSummary } from './accounts/AccountSummary';
import { SuspensionControl } from './accounts/SuspensionControl';
import { LoadingScreen } from './LoadingScreen';
import { ReportList } from './reports/ReportList';

function listSections({ role, noWomanTravellerCount }) {
  return [
    'rides',
    role === 'passenger' && 'fees',
    'reports',
    noWomanTravellerCount > 0 && 'noWomanTraveller',
  ].filter(Boolean);
}

export function AccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId, section: initialSection = 'rides' } = route.params;
  const query = useAccountRecord(userId);
  const [section, setSection] = useSingleSelection(initialSection);
  const title = t('operations.account.title');
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={title} query={query} onBack={goBack} />;
  }

  const account = query.data;
  const isSuspendable = account.role !== 'ops';
  const listProps = {
    onRefresh: query.refetch,
    ListHeaderComponent: (
      <View style={styles.header}>
        <AccountSummary account={account} />
        <FilterPills
          filters={listSections(account)}
          selectedFilter={section}
          getLabel={(filter) =>
            t(`operations.account.${filter}.title`, { rideCount: account.noWomanTravellerCount })
          }
          onSelect={setSection}
        />
      </View>
    ),
    emptyState: (
      <EmptyState
        title={t(`operations.account.${section}.emptyTitle`)}
        message={t(`operations.account.${section}.emptyMessage`)}
      />
    ),
  };

  return (
    <Screen
      isScrollable={false}
      title={title}
      onBack={goBack}
      footer={isSuspendable && <SuspensionControl account={account} />}
    >
      {section === 'rides' && <AccountRideList userId={userId} {...listProps} />}
      {section === 'fees' && <AccountFeeList userId={userId} {...listProps} />}
      {section === 'reports' && <ReportList filter={{ userId }} {...listProps} />}
      {section === 'noWomanTraveller' && (
        <AccountRideList userId={userId} cancelCause="no_woman_traveller" {...listProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
