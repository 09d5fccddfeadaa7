import { Image } from 'expo-image';

import auto from '../../../assets/images/vehicle-auto.png';
import mini from '../../../assets/images/vehicle-mini.png';
import sedan from '../../../assets/images/vehicle-sedan.png';
import { sizes } from '../../theme';

const SOURCES = { auto, mini, sedan };
const ASPECT_RATIO = 160 / 84;

/** @param {{rideType: keyof typeof SOURCES, width?: number}} props */
export function VehicleImage({ rideType, width = sizes.vehicleImage }) {
  return <Image alt="" source={SOURCES[rideType]} style={{ width, aspectRatio: ASPECT_RATIO }} />;
}
