import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors, radii, sizes } from '../../../theme';

const CORNERS_PATH =
  'M24 52V34q0-10 10-10h20M266 24h20q10 0 10 10v18M296 178v18q0 10-10 10h-20M54 206H34q-10 0-10-10v-18';
const OUTLINES = {
  licence: CardOutline,
  id: CardOutline,
  selfie: FaceOutline,
  registration: CertificateOutline,
};

/** Shows the whole photo for review. Before there is one, it shows how to frame it. */
export function PhotoFrame({ uri, label, part }) {
  const Outline = OUTLINES[part];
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
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 230">
          <G fill="none" strokeWidth={3} strokeLinecap="round">
            <Path d={CORNERS_PATH} stroke={colors.textInverse} />
            <G stroke={colors.borderInput}>
              <Outline />
            </G>
          </G>
        </Svg>
      )}
    </View>
  );
}

function FaceOutline() {
  return (
    <>
      <Path d="M126 164q-20 0-18-22V92a52 52 0 0 1 104 0v50q2 22-18 22" />
      <Path d="M124 98q26-6 38-28q10 22 34 28a36 48 0 0 1-72 0z" />
      <Path d="M146 106v3M174 106v3M149 126q11 9 22 0" />
      <Path d="M96 204q6-36 50-42v-18M224 204q-6-36-50-42v-18M146 162q14 16 28 0" />
    </>
  );
}

function CertificateOutline() {
  return (
    <>
      <Rect x={44} y={44} width={232} height={142} rx={10} />
      <Rect x={68} y={88} width={112} height={32} rx={6} />
      <Path d="M44 72h232M84 104h16M112 104h16M140 104h24M68 142h80M172 142h80M68 162h56M172 162h64" />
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
