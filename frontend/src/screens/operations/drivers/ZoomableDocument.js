import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { ErrorState } from '../../../components/ui';
import { colors, radii } from '../../../theme';
import { DocumentImage } from './DocumentImage';

const MAX_ZOOM_SCALE = 5;

export function ZoomableDocument({ url, label }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  // ResumableZoom requires a child with an absolute size.
  const [size, setSize] = useState(null);

  function measureFrame({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  if (hasFailed) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState message={t('review.documents.failed')} onRetry={() => setHasFailed(false)} />
      </ScrollView>
    );
  }
  return (
    <View onLayout={measureFrame} style={styles.frame}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <DocumentImage
          alt={label}
          url={url}
          allowDownscaling={false}
          onError={() => setHasFailed(true)}
          style={size}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverseMuted,
  },
});
