import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet, Notice, Text, TextField } from '../../../components/ui';
import { useFareRuleForm } from '../../../hooks/operations/useFareRules';
import { spacing } from '../../../theme';
import { FARE_SECTIONS, FIELD_UNITS } from '../../../utils/payment/fareRuleFields';
import { FormSheetFooter } from '../FormSheetFooter';
import { FareChangeSummary } from './FareChangeSummary';

/** Mounted only while it is open, so that closing it in any way discards the edit. */
export function FareRuleSheet({ rule, onClose }) {
  const { t } = useTranslation();
  const form = useFareRuleForm(rule, onClose);
  const type = t(`common.rideType.${rule.rideType}`);
  const title = t(form.proposal ? 'fares.confirm.title' : 'fares.edit', { type });
  const footer = form.proposal ? (
    <ConfirmationFooter form={form} />
  ) : (
    <FormSheetFooter
      errorMessage={form.errorMessage}
      label={t('fares.review')}
      disabled={!form.hasChanges}
      isLoading={form.isPreviewing}
      onPress={form.reviewChange}
      onCancel={onClose}
    />
  );

  return (
    <ModalSheet isVisible title={title} footer={footer} onClose={onClose}>
      {form.proposal ? (
        <FareChangeSummary proposal={form.proposal} />
      ) : (
        FARE_SECTIONS.map((section) => (
          <FieldSection key={section.name} section={section} form={form} />
        ))
      )}
    </ModalSheet>
  );
}

function FieldSection({ section: { name, fields }, form }) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="heading">
          {t(`fares.sections.${name}.title`)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`fares.sections.${name}.hint`)}
        </Text>
      </View>
      <View style={[styles.fields, !fields.some(form.getFieldError) && styles.validFields]}>
        {fields.map((field) => (
          <TextField
            key={field}
            label={t(`fares.label.${FIELD_UNITS[field].name}`, {
              field: t(`fares.fields.${field}`),
            })}
            inputMode={FIELD_UNITS[field].inputMode}
            autoCorrect={false}
            value={form.getText(field)}
            error={form.getFieldError(field)}
            onChangeText={(text) => form.setText(field, text)}
            style={styles.field}
          />
        ))}
      </View>
    </View>
  );
}

function ConfirmationFooter({ form }) {
  const { t } = useTranslation();
  return (
    <>
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      <Button label={t('fares.save')} isLoading={form.isSaving} onPress={form.saveChange} />
      <Button
        label={t('fares.confirm.back')}
        variant="secondary"
        disabled={form.isSaving}
        onPress={form.resumeEditing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Aligns two inputs when one label wraps. An error message below one input would undo that.
  validFields: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: '40%' },
});
