import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { tones } from './tones';

export function IconCircle({ name, tone = 'neutral' }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={tone === 'neutral' ? 'textPrimary' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
