import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  IconButton,
  ModalSheet,
  Notice,
  Text,
  TextField,
} from '../../components/ui';
import { useNameForm } from '../../hooks/profile/useNameForm';
import { sizes, spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';

// A longer name would break inside a word at the size of a title, or beside the edit button.
const MAX_TITLE_NAME_LENGTH = 20;

/** The form's state outlives its sheet, so closing the sheet by accident loses no text. */
export function Identity({ user, photo, isVerified }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const form = useNameForm({ user, onDone: closeSheet });
  const isLongName = user.name.length > MAX_TITLE_NAME_LENGTH;
  const editButton = (
    <IconButton icon="edit-2" label={t('profile.name.edit')} onPress={() => setIsEditing(true)} />
  );

  return (
    <View style={styles.identity}>
      <Avatar name={user.name} source={photo} size={sizes.avatarLarge} isVerified={isVerified} />
      <View style={styles.texts}>
        <Text role="heading" variant={isLongName ? 'label' : 'title'}>
          {user.name}
        </Text>
        <View style={styles.phoneRow}>
          <Text color="textSecondary" style={styles.texts}>
            {formatPhone(user.phone)}
          </Text>
          {isLongName && editButton}
        </View>
      </View>
      {!isLongName && editButton}
      <ModalSheet isVisible={isEditing} title={t('profile.name.title')} onClose={closeSheet}>
        <TextField
          label={t('auth.registration.nameLabel')}
          value={form.nameText}
          onChangeText={form.setNameText}
          onSubmitEditing={form.submitName}
          error={form.nameError}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Notice icon="info" message={t(`profile.name.hint.${user.role}`)} />
        {form.saveError && <Notice tone="danger" message={form.saveError} />}
        <Button label={t('profile.save')} isLoading={form.isSaving} onPress={form.submitName} />
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  phoneRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
