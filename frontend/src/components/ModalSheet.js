import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { Easing, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

const slideIn = SlideInDown.duration(motion.sheetMs).easing(Easing.ease);

/** A sheet that blocks the screen below it. The scrim and Android's back button call `onClose`. */
export function ModalSheet({ isVisible, title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <Animated.View entering={slideIn} onAccessibilityEscape={onClose} style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <Text variant="title">{title}</Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
