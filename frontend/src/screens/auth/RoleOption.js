import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Illustration, Text, VehicleImage } from '../../components/ui';
import { useIsShortScreen } from '../../components/ui/layout/useIsShortScreen';
import { colors, radii, sizes, spacing } from '../../theme';

/** @param {{userRole: 'passenger' | 'driver', isSelected: boolean, onPress: () => void}} props */
export function RoleOption({ userRole, isSelected, onPress }) {
  const { t } = useTranslation();
  // A smaller picture leaves the text fewer lines, so that both roles are visible.
  const isCompact = useIsShortScreen();
  const pictureWidth = isCompact ? sizes.fieldCompact : sizes.avatarLarge;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.picture, isCompact && styles.compactPicture]}>
        {userRole === 'driver' ? (
          <VehicleImage rideType="auto" width={pictureWidth} />
        ) : (
          <Illustration name="passenger" width={pictureWidth - spacing.sm} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{t(`auth.registration.${userRole}.title`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`auth.registration.${userRole}.description`)}
        </Text>
      </View>
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Icon name="check" size={sizes.iconSmall} color="textInverse" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  picture: {
    width: sizes.vehicleImage,
    height: sizes.avatarLarge + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.compact,
    backgroundColor: colors.surfaceMuted,
  },
  compactPicture: { width: sizes.avatarMedium, height: sizes.avatarMedium },
  texts: { flex: 1, gap: spacing.xs },
  mark: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.borderSelected,
    borderColor: colors.borderInput,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
