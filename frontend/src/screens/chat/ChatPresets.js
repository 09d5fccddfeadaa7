import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice, Pill } from '../../components/ui';
import { useChatPresets } from '../../hooks/chat/useChat';
import { spacing } from '../../theme';

const PRESETS_BY_ROLE = {
  passenger: ['at_pickup', 'where_are_you', 'on_my_way', 'please_wait', 'cannot_find_you', 'okay'],
  driver: [
    'on_my_way',
    'at_pickup',
    'stuck_in_traffic',
    'where_are_you',
    'cannot_find_you',
    'okay',
  ],
};

/** Preset messages, each sent with one press. */
export function ChatPresets({ rideId, userRole }) {
  const { t } = useTranslation();
  const { sendPreset, pendingPreset, sendError } = useChatPresets(rideId);

  return (
    <>
      {sendError && <Notice tone="danger" message={sendError} />}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.presets}
      >
        {PRESETS_BY_ROLE[userRole].map((preset) => (
          <Pill
            key={preset}
            label={t(`chat.presets.${preset}`)}
            isSelected={preset === pendingPreset}
            disabled={pendingPreset !== null}
            onPress={() => sendPreset(preset)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.xl },
  // The vertical padding keeps each pill's hit slop inside the scroll view.
  presets: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
