import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, radii, sizes } from '../../../theme';

const CORNERS_PATH =
  'M24 52V34q0-10 10-10h20M266 24h20q10 0 10 10v18M296 178v18q0 10-10 10h-20M54 206H34q-10 0-10-10v-18';

/** Shows the whole photo for review. Before there is one, it shows how to frame it. */
export function PhotoFrame({ uri, label, isSelfie }) {
  const isShortScreen = useWindowDimensions().height < sizes.shortScreenHeight;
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
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 230">
          <G fill="none" strokeWidth={3} strokeLinecap="round">
            <Path d={CORNERS_PATH} stroke={colors.textInverse} />
            <G stroke={colors.borderInput}>{isSelfie ? <FaceOutline /> : <CardOutline />}</G>
          </G>
        </Svg>
      )}
    </View>
  );
}

function FaceOutline() {
  return (
    <>
      <Ellipse cx={160} cy={98} rx={44} ry={54} />
      <Path d="M92 204q8-40 68-40t68 40M144 94v3M176 94v3M146 120q14 12 28 0" />
    </>
  );
}

function CardOutline() {
  return (
    <>
      <Rect x={44} y={44} width={232} height={142} rx={10} />
      <Circle cx={96} cy={108} r={15} />
      <Path d="M44 72h232M70 156q4-24 26-24t26 24M148 102h104M148 126h76M148 150h92" />
    </>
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
