import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Divider, ListRow, ModalSheet, VehicleImage } from '../../components/ui';
import { useAuthorizedImage } from '../../hooks/common/useAuthorizedImage';
import { useDriverPreferences, useDriverProfile } from '../../hooks/driver/useDriverProfile';
import { sizes } from '../../theme';
import { formatValidity, getRenewalStage, STAGE_APPEARANCES } from '../../utils/documentStatus';
import { formatPlate } from '../../utils/format';
import { VehicleColourPicker } from '../ride/VehicleColourPicker';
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
  const { data: profile } = useDriverProfile();
  const vehicle = profile?.vehicle;

  if (!vehicle) {
    return null;
  }
  return (
    <>
      <ProfileSection title={t('profile.vehicle.title')}>
        <ListRow
          leading={<VehicleImage rideType={vehicle.type} width={sizes.vehicleImageSmall} />}
          title={vehicle.model}
          subtitle={`${t(`common.rideType.${vehicle.type}`)} · ${formatPlate(vehicle.plate)}`}
        />
        <Divider />
        <VehicleColourRow />
        <Divider />
        <ListRow
          icon="file-text"
          title={t('profile.vehicle.documents')}
          subtitle={t('profile.vehicle.documentsHint')}
          onPress={() => navigation.navigate('Documents')}
        />
      </ProfileSection>
      {/* A profile that an earlier release cached has no `documents`. */}
      {profile.verification === 'approved' && profile.documents && (
        <DocumentValidity documents={profile.documents} />
      )}
    </>
  );
}

function VehicleColourRow() {
  const { t } = useTranslation();
  const { profile, savePreferences, isSaving } = useDriverPreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { colour } = profile.vehicle;

  function saveColour(vehicleColour) {
    setIsPickerOpen(false);
    savePreferences({ vehicleColour });
  }

  return (
    <>
      <ListRow
        icon="droplet"
        title={t('onboarding.vehicle.colour')}
        subtitle={t(colour ? `common.vehicleColour.${colour}` : 'onboarding.vehicle.colourMissing')}
        disabled={isSaving}
        onPress={() => setIsPickerOpen(true)}
      />
      <ModalSheet
        isVisible={isPickerOpen}
        title={t('onboarding.vehicle.colour')}
        onClose={() => setIsPickerOpen(false)}
      >
        <VehicleColourPicker selectedColour={colour} onSelect={saveColour} />
      </ModalSheet>
    </>
  );
}

function DocumentValidity({ documents }) {
  const { t } = useTranslation();
  return (
    <ProfileSection title={t('renewal.section')}>
      {documents.map((record, index) => (
        <Fragment key={record.document}>
          {index > 0 && <Divider />}
          <DocumentRow record={record} />
        </Fragment>
      ))}
    </ProfileSection>
  );
}

function DocumentRow({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = getRenewalStage(record);
  return (
    <ListRow
      title={t(`renewal.documents.${record.document}`)}
      subtitle={formatValidity(record)}
      trailing={
        stage && <Badge tone={STAGE_APPEARANCES[stage].tone} label={t(`renewal.badge.${stage}`)} />
      }
      onPress={() => navigation.navigate('Renewal', { document: record.document })}
    />
  );
}
