import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import cardGuide from '../../../../assets/images/photo-guide-card.png';
import certificateGuide from '../../../../assets/images/photo-guide-certificate.png';
import faceGuide from '../../../../assets/images/photo-guide-face.png';
import { useIsShortScreen } from '../../../components/ui/layout/useIsShortScreen';
import { colors, radii, sizes } from '../../../theme';

const GUIDE_IMAGES = {
  licence: cardGuide,
  id: cardGuide,
  selfie: faceGuide,
  registration: certificateGuide,
  insurance: certificateGuide,
  police_check: certificateGuide,
};

/** Shows the uncropped photo for review, or a framing guide without a photo. */
export function PhotoFrame({ uri, label, part }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.frame, isShortScreen && styles.shortFrame]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          style={styles.photo}
        />
      ) : (
        <Image alt="" source={GUIDE_IMAGES[part]} contentFit="contain" style={styles.photo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.photoFrame,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverseMuted,
  },
  shortFrame: { height: sizes.photoFrameShort },
  photo: { flex: 1 },
});
