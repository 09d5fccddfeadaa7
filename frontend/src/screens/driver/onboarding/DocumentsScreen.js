import { useTranslation } from 'react-i18next';

import {
  Card,
  ErrorState,
  ListRow,
  Notice,
  Screen,
  Skeleton,
  Text,
  VehicleImage,
} from '../../../components';
import { Plate } from '../../../components/ride/Plate';
import { useDriverProfile } from '../../../hooks/useDriverProfile';
import { useOpenOnboarding } from '../../../hooks/useOnboarding';
import { sizes } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { DOCUMENT_PARTS } from '../../../utils/onboardingSteps';
import { VerificationAction, VerificationStatus } from '../home/VerificationStatus';
import { DocumentList } from './DocumentList';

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
      {!profile && !error && <Skeleton height={sizes.photoFrame} />}
      {profile && profile.verification !== 'approved' && (
        <>
          <VerificationStatus profile={profile} />
          <VerificationAction profile={profile} />
        </>
      )}
      {profile?.vehicle && <SubmittedDocuments profile={profile} />}
    </Screen>
  );
}

function SubmittedDocuments({ profile }) {
  const { t } = useTranslation();
  const openOnboarding = useOpenOnboarding(profile);
  const { vehicle, rejectedParts, verification } = profile;

  return (
    <>
      <Card>
        <ListRow
          leading={<VehicleImage rideType={vehicle.type} width={sizes.vehicleThumbnail} />}
          title={vehicle.model}
          subtitle={t(`common.rideType.${vehicle.type}`)}
          trailing={<Plate isCompact plate={vehicle.plate} />}
        />
        {verification === 'approved' && (
          <Notice
            tone="accent"
            icon="check-decagram"
            message={t('onboarding.documents.verified')}
          />
        )}
      </Card>
      <Text role="heading" variant="heading">
        {t('onboarding.documents.replace')}
      </Text>
      <DocumentList
        parts={DOCUMENT_PARTS}
        rejectedParts={rejectedParts}
        onSelect={openOnboarding}
      />
      <Notice icon="info" message={t('onboarding.summary.goesOffline')} />
    </>
  );
}
