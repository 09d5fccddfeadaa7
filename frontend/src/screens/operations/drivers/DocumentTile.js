import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components/ui';
import { colors, sizes, spacing } from '../../../theme';
import { DocumentImage } from './DocumentImage';

const DOCUMENT_ASPECT_RATIO = 3 / 2;

/** A captioned thumbnail. `children` are positioned absolutely over it. */
export function DocumentTile({
  name,
  url,
  aspectRatio = DOCUMENT_ASPECT_RATIO,
  onPress,
  style,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Card
      aria-label={t('review.documents.enlarge', { name })}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <DocumentImage alt="" url={url} style={[styles.thumbnail, { aspectRatio }]} />
      {children}
      <View style={styles.caption}>
        <Text variant="bodySmallStrong" style={styles.name}>
          {name}
        </Text>
        <Icon name="maximize-2" size={sizes.iconSmall} color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, overflow: 'hidden' },
  thumbnail: { backgroundColor: colors.surfaceInverseMuted },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  name: { flex: 1 },
});
