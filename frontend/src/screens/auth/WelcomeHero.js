import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Illustration, Logo, Text } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';

/** Takes the height that the form leaves, so the keyboard crops the picture and not the form. */
export function WelcomeHero({ cityName }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Logo isInverse isLarge />
        {cityName && (
          <View style={styles.city}>
            <Icon name="map-pin" size={sizes.iconSmall} color="textInverse" />
            <Text variant="bodySmallStrong" color="textInverse">
              {cityName}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.pictureFrame}>
        <Illustration name="welcome" width="100%" style={styles.picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, backgroundColor: colors.accent },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  city: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pictureFrame: { flexGrow: 1, minHeight: radii.sheet, overflow: 'hidden' },
  picture: { position: 'absolute', bottom: 0 },
});
