import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Illustration, Logo, Text } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../theme';
import { LanguagePill } from '../profile/LanguageButton';

// Keeps the picture's white vehicle below the white logo; the form covers what does not fit.
const MIN_PICTURE_HEIGHT = 168;
// Below this width the city does not fit between the logo and the language control.
const MIN_WIDTH_WITH_CITY = 390;

/** Fills the remaining height, so the keyboard shrinks the image and not the form. */
export function WelcomeHero({ cityName }) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const hasCitySpace = width / fontScale >= MIN_WIDTH_WITH_CITY;

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Logo isInverse isLarge />
        <View style={styles.spacer} />
        {cityName && hasCitySpace && (
          <View style={styles.city}>
            <Icon name="map-pin" size={sizes.iconSmall} color="textInverse" />
            <Text variant="bodySmallStrong" color="textInverse" numberOfLines={1}>
              {cityName}
            </Text>
          </View>
        )}
        <LanguagePill />
      </View>
      <View style={styles.remainingSpace}>
        <View style={styles.pictureFrame}>
          <Illustration name="welcome" width="100%" style={styles.picture} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.accent },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  spacer: { flexGrow: 1 },
  city: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  remainingSpace: { flexGrow: 1, minHeight: radii.sheet },
  pictureFrame: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: MIN_PICTURE_HEIGHT,
  },
  picture: { position: 'absolute', bottom: spacing.xl },
});
