import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Illustration, Logo, Text } from '../../components';
import { LanguagePill } from '../../screens/shared/LanguageButton';
import { colors, radii, sizes, spacing } from '../../theme';

// Below this height the picture's white vehicle would lie behind the white logo.
const MIN_PICTURE_HEIGHT = 180;
// Below this width the city does not fit between the logo and the language control.
const MIN_WIDTH_WITH_CITY = 390;

/** Takes the height that the form leaves, so the keyboard displaces the picture and not the form. */
export function WelcomeHero({ cityName }) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const hasCitySpace = width / fontScale >= MIN_WIDTH_WITH_CITY;
  const [hasPictureSpace, setHasPictureSpace] = useState(true);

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
      <View
        style={styles.pictureFrame}
        onLayout={({ nativeEvent }) =>
          setHasPictureSpace(nativeEvent.layout.height >= MIN_PICTURE_HEIGHT)
        }
      >
        {hasPictureSpace && <Illustration name="welcome" width="100%" style={styles.picture} />}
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
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  spacer: { flexGrow: 1 },
  city: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pictureFrame: { flexGrow: 1, minHeight: radii.sheet },
  picture: { position: 'absolute', bottom: spacing.xl },
});
