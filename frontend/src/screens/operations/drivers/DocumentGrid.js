import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { DOCUMENT_PARTS } from '../../../utils/onboardingSteps';
import { DocumentTile } from './DocumentTile';

export function DocumentGrid({ application: { id, documentUrls, rejectedParts, resentParts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderDocument(part) {
    return (
      <DocumentTile
        key={part}
        name={t(`review.documents.${part}`)}
        url={documentUrls[part]}
        onPress={() => navigation.navigate('DocumentViewer', { driverId: id, part })}
        style={styles.tile}
      >
        {rejectedParts.includes(part) && (
          <Badge tone="danger" label={t('operations.status.rejected')} style={styles.badge} />
        )}
        {resentParts.includes(part) && (
          <Badge tone="accent" label={t('review.documents.resent')} style={styles.badge} />
        )}
      </DocumentTile>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {t('review.documents.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('review.documents.received', {
            receivedCount: DOCUMENT_PARTS.length - rejectedParts.length,
            partCount: DOCUMENT_PARTS.length,
          })}
        </Text>
      </View>
      <View style={styles.grid}>{DOCUMENT_PARTS.map(renderDocument)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  fill: { flex: 1 },
});
