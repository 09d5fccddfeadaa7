import { createContext, useMemo } from 'react';

/**
 * What RideMap passes to the device's map component.
 *
 * @typedef {import('../../utils/geo').Point} Point
 *
 * @typedef {object} MapViewProps
 * @property {import('./viewport').Viewport} viewport The camera moves when this object changes.
 * @property {number} bottomInset Height that a sheet covers.
 * @property {{id: string, points: Point[], color: string, width: number}[]} polylines
 * @property {MapMarker[]} markers
 * @property {boolean} isInteractive
 * @property {(center: Point) => void} [onCenterChange] Called when a gesture ends.
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {Point} point
 * @property {import('react').ReactElement} view Centred on `point`. It is drawn again when its
 *   props change, so they are JSON values that affect its appearance.
 * @property {number} [animationDurationMs] Duration of the move to a new `point`; a jump when absent.
 */

export const MapContext = createContext(null);

/** `value` is the device's map component. */
export function MapProvider({ value: MapView, children }) {
  const context = useMemo(() => ({ MapView }), [MapView]);
  return <MapContext value={context}>{children}</MapContext>;
}
