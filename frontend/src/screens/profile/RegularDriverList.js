import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverSummary } from '../../components/ride/DriverStatus';
import {
  Avatar,
  ConfirmSheet,
  Divider,
  ErrorState,
  IconButton,
  ListRow,
  SkeletonRows,
  Text,
} from '../../components/ui';
import {
  useRegularDriverRemoval,
  useRegularDrivers,
} from '../../hooks/scheduling/useRegularDrivers';
import { sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { ProfileSection } from './ProfileSection';

export function RegularDriverList() {
  const { t } = useTranslation();
  const { data: drivers, isError, refetch } = useRegularDrivers();

  if (isError && !drivers) {
    return (
      <ErrorState isCompact message={t('upcoming.regulars.loadFailed')} onRetry={() => refetch()} />
    );
  }
  return (
    <ProfileSection title={t('upcoming.regulars.title')}>
      {!drivers && <SkeletonRows rowCount={1} />}
      {drivers?.length === 0 && (
        <ListRow
          icon="heart"
          title={t('upcoming.regulars.emptyTitle')}
          subtitle={t('upcoming.regulars.emptyMessage')}
        />
      )}
      {drivers?.map((driver) => (
        <Fragment key={driver.id}>
          <DriverRow driver={driver} />
          <Divider />
        </Fragment>
      ))}
      {drivers?.length > 0 && (
        <Text variant="bodySmall" color="textSecondary" style={styles.benefit}>
          {t('upcoming.regulars.benefit')}
        </Text>
      )}
    </ProfileSection>
  );
}

function DriverRow({ driver }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const removal = useRegularDriverRemoval(driver);
  const { name } = driver;

  return (
    <View style={styles.row}>
      <Avatar isVerified name={name} />
      <View style={styles.texts}>
        <Text variant="label">{name}</Text>
        <DriverSummary driver={driver} />
      </View>
      <IconButton
        icon="x"
        label={t('upcoming.regulars.remove', { name })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('upcoming.regulars.removeTitle', { name })}
        message={t('upcoming.regulars.removeMessage')}
        errorMessage={getErrorMessage(removal.error)}
        confirmLabel={t('upcoming.regulars.removeConfirm')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
  benefit: { paddingVertical: spacing.md },
});
