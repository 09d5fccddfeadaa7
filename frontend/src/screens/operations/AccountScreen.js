import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FilterPills, Screen } from '../../components';
import { useAccountRecord } from '../../hooks/useOperationsData';
import { spacing } from '../../theme';
import { AccountRideList } from './accounts/AccountRideList';
import { AccountSummary } from './accounts/AccountSummary';
import { SuspensionControl } from './accounts/SuspensionControl';
import { LoadingScreen } from './LoadingScreen';
import { ReportList } from './reports/ReportList';

const SECTIONS = ['rides', 'reports'];

export function AccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useAccountRecord(userId);
  const [section, setSection] = useState('rides');
  const title = t('operations.account.title');
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={title} query={query} onBack={goBack} />;
  }

  const account = query.data;
  const isSuspendable = account.role !== 'ops' && account.status !== 'deleted';
  const listProps = {
    ListHeaderComponent: (
      <View style={styles.header}>
        <AccountSummary account={account} />
        <FilterPills
          filters={SECTIONS}
          selectedFilter={section}
          getLabel={(filter) => t(`operations.account.${filter}.title`)}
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
      {section === 'rides' ? (
        <AccountRideList userId={userId} {...listProps} />
      ) : (
        <ReportList filter={{ userId }} {...listProps} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
