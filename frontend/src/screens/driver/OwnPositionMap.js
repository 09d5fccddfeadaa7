import { RideMap } from '../../components/map/RideMap';
import { useOwnPosition } from '../../hooks/useOwnPosition';

/** Follows the driver's vehicle, so it takes no gestures. */
export function OwnPositionMap({ isAvailable, bottomInset }) {
  const position = useOwnPosition();
  return (
    <RideMap
      fitTo={[position]}
      vehicle={position && { ...position, isAvailable }}
      bottomInset={bottomInset}
      isInteractive={false}
    />
  );
}
