import { RideMap } from '../../components/map/RideMap';
import { useOwnPosition } from '../../hooks/driver/useOwnPosition';

// The camera centres this far north of the vehicle, which moves it below the floating header.
const CAMERA_OFFSET_DEGREES = 0.0018;

/** The camera tracks the driver's vehicle, so gestures are disabled. */
export function OwnPositionMap({ isAvailable, bottomInset }) {
  const position = useOwnPosition();
  return (
    <RideMap
      fitTo={[position && { lat: position.lat + CAMERA_OFFSET_DEGREES, lng: position.lng }]}
      vehicle={position && { ...position, isAvailable }}
      bottomInset={bottomInset}
      isInteractive={false}
    />
  );
}
