import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import whiteMark from '../../../assets/images/logo-mark-white.png';
import accentMark from '../../../assets/images/logo-mark.png';
import { spacing, typography } from '../../theme';
import { Text } from './Text';

export function Logo({ isInverse = false, isLarge = false }) {
  const { t } = useTranslation();
  const variant = isLarge ? 'display' : 'heading';
  const markSize = typography[variant].lineHeight;

  return (
    <View style={styles.logo}>
      <Image
        alt=""
        source={isInverse ? whiteMark : accentMark}
        style={{ width: markSize, height: markSize }}
      />
      <Text
        variant={variant}
        color={isInverse ? 'textInverse' : 'textPrimary'}
        allowFontScaling={false}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
