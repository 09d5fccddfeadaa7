import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, VehicleImage } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { useDriverProfile } from '../../hooks/driver/useDriverProfile';
import { sizes } from '../../theme';
import { formatPlate } from '../../utils/format';
import { Identity } from './Identity';
import { ProfileSection } from './ProfileSection';

export function DriverIdentity({ user }) {
  const { data: profile } = useDriverProfile();
  const selfie = useAuthorizedImage(profile?.selfieUrl);
  return <Identity user={user} photo={selfie} isVerified={profile?.verification === 'approved'} />;
}

/** Empty until the driver has submitted documents from Home. */
export function DriverVehicle() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicle = useDriverProfile().data?.vehicle;

  if (!vehicle) {
    return null;
  }
  return (
    <ProfileSection title={t('profile.vehicle.title')}>
      <ListRow
        leading={<VehicleImage rideType={vehicle.type} width={sizes.vehicleImageSmall} />}
        title={vehicle.model}
        subtitle={`${t(`common.rideType.${vehicle.type}`)} · ${formatPlate(vehicle.plate)}`}
      />
      <Divider />
      <ListRow
        icon="file-text"
        title={t('profile.vehicle.documents')}
        subtitle={t('profile.vehicle.documentsHint')}
        onPress={() => navigation.navigate('Documents')}
      />
    </ProfileSection>
  );
}
