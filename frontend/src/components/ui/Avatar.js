import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { getInitials } from '../../utils/format';
import { Icon } from './Icon';
import { Text } from './Text';

/** The photo covers the initials, so they show while it loads and when it fails to load. */
export function Avatar({ name, source, size = sizes.avatarSmall, isVerified = false }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant={size >= sizes.avatarLarge ? 'code' : 'heading'}
        color="textInverse"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
      {source && (
        <Image
          source={source}
          // A driver's photo must not be cached on the passenger's device.
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
      {isVerified && (
        <View style={styles.verifiedMark}>
          <Icon name="check-decagram" size={sizes.iconSmall} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  photo: { borderRadius: radii.pill },
  verifiedMark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
