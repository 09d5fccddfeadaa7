import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BACKDROP = { url: '/map-backdrop.svg', width: 585, height: 900 };
const NO_OFFSET = { x: 0, y: 0 };

/** Equirectangular projection that fits `viewport` into an area of `width` by `height` pixels. */
function createProjection({ southWest, northEast, padding }, width, height) {
  const lngRatio = Math.cos((southWest.lat * Math.PI) / 180);
  const innerWidth = Math.max(1, width - padding.left - padding.right);
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  const latScale = Math.min(
    innerWidth / ((northEast.lng - southWest.lng) * lngRatio),
    innerHeight / (northEast.lat - southWest.lat),
  );
  const lngScale = latScale * lngRatio;
  const west = (southWest.lng + northEast.lng) / 2 - (padding.left + innerWidth / 2) / lngScale;
  const north = (southWest.lat + northEast.lat) / 2 + (padding.top + innerHeight / 2) / latScale;

  return {
    convertToPixel: ({ lat, lng }) => ({ x: (lng - west) * lngScale, y: (north - lat) * latScale }),
    convertToPoint: ({ x, y }) => ({ lat: north - y / latScale, lng: west + x / lngScale }),
  };
}

/** Returns the pixels dragged since `viewport` last changed, and the pointer handlers. */
function useDrag(viewport, onDragEnd) {
  const [drag, setDrag] = useState({ viewport, offset: NO_OFFSET });
  const originRef = useRef(null);
  const offset = drag.viewport === viewport ? drag.offset : NO_OFFSET;

  const handlers = {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      originRef.current = { x: event.clientX - offset.x, y: event.clientY - offset.y };
    },
    onPointerMove({ clientX, clientY }) {
      const origin = originRef.current;
      if (origin) {
        setDrag({ viewport, offset: { x: clientX - origin.x, y: clientY - origin.y } });
      }
    },
    onPointerUp({ clientX, clientY }) {
      const origin = originRef.current;
      originRef.current = null;
      if (origin) {
        onDragEnd({ x: clientX - origin.x, y: clientY - origin.y });
      }
    },
  };
  return { offset, handlers };
}

/**
 * Draws real coordinates over an invented street pattern, in the browser preview.
 *
 * @param {import('../../src/components/map/MapContext').MapViewProps} props
 */
export function FakeMap({
  viewport,
  bottomInset,
  polylines,
  markers,
  isInteractive,
  onCenterChange,
}) {
  const [size, setSize] = useState(null);
  const width = size?.width ?? 0;
  const height = (size?.height ?? 0) - bottomInset;
  const { convertToPixel, convertToPoint } = createProjection(viewport, width, height);
  const { offset, handlers } = useDrag(viewport, ({ x, y }) =>
    onCenterChange?.(convertToPoint({ x: width / 2 - x, y: height / 2 - y })),
  );

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...(isInteractive && handlers)}
    >
      <div style={{ ...backdropStyle, backgroundPosition: `${offset.x}px ${offset.y}px` }} />
      {width > 0 && (
        <div style={{ ...layerStyle, translate: `${offset.x}px ${offset.y}px` }}>
          <svg style={layerStyle} fill="none" strokeLinecap="round" strokeLinejoin="round">
            {polylines.map((polyline) => (
              <polyline
                key={polyline.id}
                points={polyline.points.map(convertToPixel).map(({ x, y }) => `${x},${y}`)}
                stroke={polyline.color}
                strokeWidth={polyline.width}
              />
            ))}
          </svg>
          {markers.map(({ id, point, view, animationDurationMs = 0 }) => (
            <FakeMarker
              // A marker animates to a new point, but jumps with the camera.
              key={JSON.stringify([id, viewport, width, height])}
              pixel={convertToPixel(point)}
              animationDurationMs={animationDurationMs}
            >
              {view}
            </FakeMarker>
          ))}
        </div>
      )}
    </View>
  );
}

function FakeMarker({ pixel, animationDurationMs, children }) {
  const style = {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    translate: `${pixel.x}px ${pixel.y}px`,
    transition: `translate ${animationDurationMs}ms linear`,
  };
  return <div style={style}>{children}</div>;
}

const layerStyle = { position: 'absolute', width: '100%', height: '100%', overflow: 'visible' };

const backdropStyle = {
  ...layerStyle,
  backgroundImage: `url(${BACKDROP.url})`,
  backgroundSize: `${BACKDROP.width}px ${BACKDROP.height}px`,
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' },
});
