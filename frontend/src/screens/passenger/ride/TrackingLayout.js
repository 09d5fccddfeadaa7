import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MapScreen } from '../../../components';
import { BannerContext } from '../../../components/BannerContext';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { SosButton } from '../../safety/SosButton';
import { OfflinePill } from '../../shared/OfflinePill';
import { LowBatteryOffer } from './LowBatteryOffer';
import { TrackingMap } from './TrackingMap';

/** A sheet with `children` and `footer` over the live map of `ride`. */
export function TrackingLayout({ ride, footer, children }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const banner = useContext(BannerContext);
  // On a short screen the offline banner would cover the vehicle.
  const isBannerCollapsed = useIsShortScreen() && Boolean(banner);

  // In the header: just above the sheet, it would cover the label of a stop in that corner.
  const recenterButton = (
    <IconButton
      isFloating
      icon="crosshairs-gps"
      label={t('common.recenterMap')}
      onPress={() => mapRef.current.recenter()}
    />
  );

  return (
    <BannerContext value={isBannerCollapsed ? null : banner}>
      <MapScreen
        renderMap={(bottomInset) => (
          <TrackingMap ref={mapRef} ride={ride} bottomInset={bottomInset} />
        )}
        header={
          <>
            {isBannerCollapsed ? <OfflinePill /> : recenterButton}
            <SosButton rideId={ride.id} />
          </>
        }
        footer={footer}
      >
        {children}
        <LowBatteryOffer rideId={ride.id} />
      </MapScreen>
    </BannerContext>
  );
}
