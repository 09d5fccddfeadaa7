import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowAction } from '../../components/ride/ActionRow';
import { IconButton } from '../../components/ui';
import { useCallAction, useMessageAction } from '../../hooks/chat/useContactActions';
import { spacing } from '../../theme';

/** Call and Message, as children of an ActionRow. */
export function ContactRowActions({ ride }) {
  const { t } = useTranslation();
  const callAction = useCallAction(ride);
  const messageAction = useMessageAction(ride);
  return (
    <>
      {callAction && <RowAction label={t('chat.call')} {...callAction} />}
      <RowAction label={t('chat.message')} {...messageAction} />
    </>
  );
}

/** Message and Call without visible labels, beside the other party's name. */
export function ContactIconButtons({ ride }) {
  const callAction = useCallAction(ride);
  const messageAction = useMessageAction(ride);
  return (
    <View style={styles.buttons}>
      <IconButton {...messageAction} />
      {callAction && <IconButton {...callAction} />}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm } });
