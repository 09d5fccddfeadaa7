import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Illustration, Text, VehicleImage } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../theme';

/** @param {{userRole: 'passenger' | 'driver', isSelected: boolean, onPress: () => void}} props */
export function RoleOption({ userRole, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={styles.picture}>
        {userRole === 'driver' ? (
          <VehicleImage rideType="auto" width={sizes.avatarLarge} />
        ) : (
          <Illustration name="passenger" width={sizes.avatarMedium + spacing.sm} />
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
