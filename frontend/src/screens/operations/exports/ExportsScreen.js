import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconCircle, Notice, Pill, Screen, Text } from '../../../components/ui';
import { PERIODS, useExportForm } from '../../../hooks/operations/useExportForm';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatValidUntil } from '../../../utils/validUntil';
import { ValidUntilField } from '../drivers/ValidUntilField';

const ICONS_BY_KIND = { rides: 'navigation', ledger: 'book-open', audit: 'shield' };

export function ExportsScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useExportForm();

  return (
    <Screen title={t('exports.title')} onBack={() => navigation.goBack()}>
      <View style={styles.periods}>
        {PERIODS.map((period) => (
          <Pill
            key={period}
            label={t(`exports.periods.${period}`)}
            isSelected={period === form.period}
            onPress={() => form.selectPeriod(period)}
          />
        ))}
      </View>
      <View style={styles.dates}>
        <View style={styles.column}>
          <ValidUntilField label={t('exports.from')} field={form.fromField} />
        </View>
        <View style={styles.column}>
          <ValidUntilField label={t('exports.to')} field={form.toField} />
        </View>
      </View>
      {form.range && (
        <Notice
          tone="accent"
          icon="calendar"
          message={`${formatValidUntil(form.range.from)} – ${formatValidUntil(form.range.to)}`}
        />
      )}
      {Object.keys(ICONS_BY_KIND).map((kind) => (
        <ExportCard key={kind} kind={kind} form={form} />
      ))}
      <Notice icon="lock" message={t('exports.privacy')} />
    </Screen>
  );
}

function ExportCard({ kind, form }) {
  const { t } = useTranslation();
  const isLastExport = kind === form.lastKind;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconCircle name={ICONS_BY_KIND[kind]} />
        <View style={styles.column}>
          <Text variant="label">{t(`exports.kinds.${kind}.title`)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`exports.kinds.${kind}.message`)}
          </Text>
        </View>
      </View>
      {isLastExport && form.error && <Notice tone="danger" message={getErrorMessage(form.error)} />}
      <Button
        label={t(`exports.kinds.${kind}.action`)}
        icon="share"
        variant="secondary"
        isCompact
        isLoading={form.isPending && isLastExport}
        disabled={form.isPending && !isLastExport}
        onPress={() => form.startExport(kind)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dates: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
