import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MapScreen } from '../../components/ui';
import { BannerContext } from '../../components/ui/layout/BannerContext';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { OfflinePill } from '../app/OfflinePill';
import { SosButton } from '../safety/SosButton';

/** A MapScreen with SOS for `ride`. `MapComponent` receives `ref`, `ride` and `bottomInset`. */
export function RideMapScreen({ ride, MapComponent, isMapOptional, footer, children }) {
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
        isMapOptional={isMapOptional}
        renderMap={(bottomInset) => (
          <MapComponent ref={mapRef} ride={ride} bottomInset={bottomInset} />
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
      </MapScreen>
    </BannerContext>
  );
}
