import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';

const TIP_ICONS = { framing: 'maximize', light: 'sun', detail: 'eye' };

/** `texts` replaces the text of a tip, by its key in TIP_ICONS. */
export function CaptureTips({ part, texts = {} }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tips}>
      {Object.entries(TIP_ICONS).map(([tip, icon]) => (
        <View key={tip} style={styles.tip}>
          <View style={styles.icon}>
            <Icon name={icon} size={sizes.iconSmall} />
          </View>
          <Text style={styles.text}>
            {texts[tip] ??
              t([`onboarding.parts.${part}.tips.${tip}`, `onboarding.cardTips.${tip}`])}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
});
