import { Platform } from 'react-native';

/**
 * Returns a link that opens driving directions in the phone's map app, or in the browser when that
 * app is not installed.
 *
 * @param {import('../geo').Point} destination
 */
export function buildDirectionsUrl({ lat, lng }) {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving&dir_action=navigate`;
}
