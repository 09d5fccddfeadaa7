import createIconSet from '@expo/vector-icons/createIconSet';
import Feather from '@expo/vector-icons/Feather';

import { colors, sizes } from '../../theme';

// The font file is a subset with only these code points: the complete font is 1.3 MB.
// assets/fonts/README.md has the command that regenerates it.
const MATERIAL_CODE_POINTS = {
  'alarm-light': 0xf078f,
  cash: 0xf0114,
  'check-decagram': 0xf0791,
  'close-circle': 0xf0159,
  'crosshairs-gps': 0xf01a4,
  'shield-check': 0xf0565,
  star: 0xf04ce,
  'star-outline': 0xf04d2,
};

const MaterialIcons = createIconSet(
  MATERIAL_CODE_POINTS,
  'material-community',
  require('../../../assets/fonts/MaterialCommunityIcons.ttf'),
);

export const iconFontAssets = { ...Feather.font, ...MaterialIcons.font };

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = sizes.icon, color = 'textPrimary', style }) {
  const IconFamily = name in MATERIAL_CODE_POINTS ? MaterialIcons : Feather;
  return <IconFamily aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
