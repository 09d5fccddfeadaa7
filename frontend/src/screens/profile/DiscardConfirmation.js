import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../../components/ui';

/** While `hasUnsavedChanges`, asks before Back, Android's back button or a swipe closes the screen. */
export function DiscardConfirmation({ hasUnsavedChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
