import { Image } from 'expo-image';

import emptyHistory from '../../../assets/images/illustration-empty-history.png';
import noDrivers from '../../../assets/images/illustration-no-drivers.png';
import offline from '../../../assets/images/illustration-offline.png';
import passenger from '../../../assets/images/illustration-passenger.png';
import support from '../../../assets/images/illustration-support.png';
import suspended from '../../../assets/images/illustration-suspended.png';
import welcome from '../../../assets/images/illustration-welcome.png';
import { sizes } from '../../theme';

const STATE_ASPECT_RATIO = 240 / 156;

const ILLUSTRATIONS = {
  emptyHistory: { source: emptyHistory, aspectRatio: STATE_ASPECT_RATIO },
  noDrivers: { source: noDrivers, aspectRatio: STATE_ASPECT_RATIO },
  offline: { source: offline, aspectRatio: STATE_ASPECT_RATIO },
  passenger: { source: passenger, aspectRatio: 1 },
  support: { source: support, aspectRatio: STATE_ASPECT_RATIO },
  suspended: { source: suspended, aspectRatio: STATE_ASPECT_RATIO },
  welcome: { source: welcome, aspectRatio: 390 / 300 },
};

/** @param {{name: keyof typeof ILLUSTRATIONS, width?: number | string}} props */
export function Illustration({ name, width = sizes.illustration, style }) {
  const { source, aspectRatio } = ILLUSTRATIONS[name];
  return <Image alt="" source={source} style={[{ width, aspectRatio }, style]} />;
}
