import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { NAME_LENGTH } from '../utils/personName';
import { TextField } from './ui';

/** The keyboard's Next key moves from the name to the phone field, which calls `onSubmit`. */
export function NameAndPhoneFields({ form, nameLabel, phoneLabel, onSubmit }) {
  const { t } = useTranslation();
  const phoneInputRef = useRef(null);
  return (
    <>
      <TextField
        label={nameLabel}
        value={form.nameText}
        onChangeText={form.setNameText}
        error={form.nameError}
        maxLength={NAME_LENGTH.max}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current.focus()}
      />
      <TextField
        ref={phoneInputRef}
        label={phoneLabel}
        placeholder={t('auth.welcome.phoneExample')}
        value={form.phoneText}
        onChangeText={form.setPhoneText}
        onSubmitEditing={onSubmit}
        error={form.phoneError}
        inputMode="tel"
      />
    </>
  );
}
