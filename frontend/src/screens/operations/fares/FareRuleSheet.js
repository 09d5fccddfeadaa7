import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet, Notice, TextField } from '../../../components';
import { FARE_FIELDS, useFareRuleForm } from '../../../hooks/useFareRuleForm';
import { spacing } from '../../../theme';

export function FareRuleSheet({ rule, title, isVisible, onClose }) {
  const { t } = useTranslation();
  const form = useFareRuleForm(rule, onClose);

  function discardChanges() {
    form.reset();
    onClose();
  }

  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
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
      <Button label={t('fares.save')} isLoading={form.isSaving} onPress={form.save} />
      <Button label={t('common.cancel')} variant="secondary" onPress={discardChanges} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
