import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MapScreen } from '../../../components';
import { SosButton } from '../../safety/SosButton';
import { LowBatteryOffer } from './LowBatteryOffer';
import { TrackingMap } from './TrackingMap';

/** A sheet with `children` and `footer` over the live map of `ride`. */
export function TrackingLayout({ ride, footer, children }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  return (
    <MapScreen
      renderMap={(bottomInset) => (
        <TrackingMap ref={mapRef} ride={ride} bottomInset={bottomInset} />
      )}
      // Just above the sheet, the button would cover the label of a stop in that corner.
      header={
        <>
          <IconButton
            isFloating
            icon="crosshairs-gps"
            label={t('common.recenterMap')}
            onPress={() => mapRef.current.recenter()}
          />
          <SosButton rideId={ride.id} />
        </>
      }
      footer={footer}
    >
      <LowBatteryOffer rideId={ride.id} />
      {children}
    </MapScreen>
  );
}
