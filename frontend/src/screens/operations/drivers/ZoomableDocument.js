import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { colors, radii } from '../../../theme';
import { DocumentImage } from './DocumentImage';

const MAX_ZOOM_SCALE = 5;

export function ZoomableDocument({ url, label }) {
  // ResumableZoom requires a child with an absolute size.
  const [size, setSize] = useState(null);

  function measureFrame({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View onLayout={measureFrame} style={styles.frame}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <DocumentImage alt={label} url={url} allowDownscaling={false} style={size} />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverseMuted,
  },
});
