import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatValidUntil } from '../../../utils/validUntil';
import { ValidUntilField } from './ValidUntilField';

const BADGE_TONES = { expiring: 'accent', expired: 'danger' };

/** A document's name and recorded date, with a badge if it is expiring or expired. */
export function ValidityRow({ validity: { document, validUntil, status } }) {
  const { t } = useTranslation();
  const dateLabel = validUntil
    ? t('review.validity.until', { context: status, date: formatValidUntil(validUntil) })
    : t('review.validity.notRecorded');

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{t(`review.validity.document.${document}`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {dateLabel}
        </Text>
      </View>
      {status in BADGE_TONES && (
        <Badge tone={BADGE_TONES[status]} label={t(`review.validity.status.${status}`)} />
      )}
    </View>
  );
}

export function RecordedValidity({ documents }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {t('review.validity.title')}
      </Text>
      {documents.map((validity) => (
        <ValidityRow key={validity.document} validity={validity} />
      ))}
    </View>
  );
}

/** `dateFields` maps each document to its `useValidUntilField`. */
export function ValidityForm({ dateFields }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('review.validity.formTitle')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('review.validity.hint')}
        </Text>
      </View>
      {Object.entries(dateFields).map(([document, field]) => (
        <ValidUntilField
          key={document}
          label={t(`review.validity.field.${document}`)}
          field={field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
