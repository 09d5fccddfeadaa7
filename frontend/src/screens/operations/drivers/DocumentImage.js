import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/ui';
import { useAuthorizedImage } from '../../../hooks/common/useAuthorizedImage';
import { colors, spacing } from '../../../theme';

/** Pass `key={url}`, so that the next document starts in the loading state. */
export function DocumentImage({ url, onError, style, ...imageProps }) {
  const { t } = useTranslation();
  const source = useAuthorizedImage(url);
  const [status, setStatus] = useState('loading');

  function handleError() {
    setStatus('failed');
    onError?.();
  }

  return (
    <View style={[styles.frame, style]}>
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.textInverse} />}
      {status === 'failed' && (
        <>
          <Icon name="image" color="textInverseMuted" />
          <Text variant="bodySmall" color="textInverseMuted" align="center">
            {t('common.errorTitle')}
          </Text>
        </>
      )}
      <Image
        source={source}
        contentFit="contain"
        // Uncached, so that the device stores no copy and the server audits each view.
        cachePolicy="none"
        onLoad={() => setStatus('loaded')}
        onError={handleError}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
