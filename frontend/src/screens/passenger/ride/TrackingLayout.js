import { useRef } from 'react';

import { MapScreen } from '../../../components';
import { TrackingMap } from './TrackingMap';

/** A sheet with `children` and `footer` over the live map of `ride`. */
export function TrackingLayout({ ride, footer, children }) {
  const mapRef = useRef(null);
  return (
    <MapScreen
      renderMap={(bottomInset) => (
        <TrackingMap ref={mapRef} ride={ride} bottomInset={bottomInset} />
      )}
      onRecenter={() => mapRef.current.recenter()}
      footer={footer}
    >
      {children}
    </MapScreen>
  );
}
