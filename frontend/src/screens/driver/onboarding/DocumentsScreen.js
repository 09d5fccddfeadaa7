import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Notice, Screen, SkeletonRows, Text } from '../../../components/ui';
import { useDriverProfile } from '../../../hooks/driver/useDriverProfile';
import { useOpenOnboarding } from '../../../hooks/driver/useOnboarding';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { VehicleCard } from '../../ride/VehicleCard';
import { VerificationAction, VerificationStatus } from '../home/VerificationStatus';
import { DocumentList } from './DocumentList';

/** Profile links here only after the driver has submitted a vehicle and its documents. */
export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useDriverProfile();

  return (
    <Screen
      title={t('onboarding.documents.title')}
      onBack={() => navigation.goBack()}
      onRefresh={refetch}
    >
      {!profile && error && (
        <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
      )}
      {!profile && !error && <SkeletonRows rowCount={5} />}
      {profile && <Documents profile={profile} />}
    </Screen>
  );
}

function Documents({ profile }) {
  const { t } = useTranslation();
  const openOnboarding = useOpenOnboarding(profile);
  const { vehicle, rejectedParts, verification } = profile;

  return (
    <>
      <VehicleCard vehicle={vehicle} />
      {verification === 'approved' ? (
        <Notice tone="accent" icon="check-decagram" message={t('onboarding.documents.verified')} />
      ) : (
        <>
          <VerificationStatus profile={profile} />
          <VerificationAction profile={profile} />
        </>
      )}
      <View style={styles.documents}>
        <Text role="heading" variant="heading">
          {t('onboarding.documents.replace')}
        </Text>
        <DocumentList rejectedParts={rejectedParts} onSelect={openOnboarding} />
      </View>
      <Notice icon="info" message={t('onboarding.summary.goesOffline')} />
    </>
  );
}

const styles = StyleSheet.create({ documents: { gap: spacing.xs, marginTop: spacing.sm } });
