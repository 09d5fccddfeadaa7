import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet, Notice, TextField } from '../../../components/ui';
import { FARE_FIELDS, useFareRuleForm } from '../../../hooks/operations/useFareRules';
import { spacing } from '../../../theme';
import { FareChangeSummary } from './FareChangeSummary';

/** Mounted only while it is open, so that closing it in any way discards the edit. */
export function FareRuleSheet({ rule, onClose }) {
  const { t } = useTranslation();
  const form = useFareRuleForm(rule, onClose);
  const type = t(`common.rideType.${rule.rideType}`);
  const title = t(form.proposal ? 'fares.confirm.title' : 'fares.edit', { type });

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      {form.proposal ? (
        <ConfirmationStep rule={rule} form={form} />
      ) : (
        <EditStep form={form} onCancel={onClose} />
      )}
    </ModalSheet>
  );
}

function EditStep({ form, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        {FARE_FIELDS.map((field) => (
          <TextField
            key={field}
            label={t('fares.inRupees', { field: t(`fares.fields.${field}`) })}
            inputMode="decimal"
            value={form.getText(field)}
            error={form.getFieldError(field)}
            onChangeText={(text) => form.setText(field, text)}
            style={styles.field}
          />
        ))}
      </View>
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      <Button
        label={t('fares.review')}
        disabled={!form.hasChanges}
        isLoading={form.isPreviewing}
        onPress={form.reviewChange}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}

function ConfirmationStep({ rule, form }) {
  const { t } = useTranslation();
  return (
    <>
      <FareChangeSummary rule={rule} proposal={form.proposal} />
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
