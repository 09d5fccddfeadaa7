import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors, sizes } from '../theme';

const MATERIAL_ICON_NAMES = [
  'alarm-light',
  'cash',
  'check-decagram',
  'close-circle',
  'crosshairs-gps',
  'shield-check',
  'star',
  'star-outline',
];

export const iconFontAssets = { ...Feather.font, ...MaterialCommunityIcons.font };

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = sizes.icon, color = 'textPrimary', style }) {
  const IconFamily = MATERIAL_ICON_NAMES.includes(name) ? MaterialCommunityIcons : Feather;
  return <IconFamily aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
