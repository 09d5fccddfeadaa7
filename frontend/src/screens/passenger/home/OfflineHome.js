import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../../components/map/RideMap';
import {
  Divider,
  Icon,
  Illustration,
  ListRow,
  MapScreen,
  Text,
  Touchable,
} from '../../../components/ui';
import { useEmergencyCall } from '../../../hooks/safety/useEmergencyCall';
import { colors, radii, sizes, spacing } from '../../../theme';
import { RecentRideSosButton } from '../../safety/SosButton';

/** Home while the server is unreachable. `position` is the device's position, if known. */
export function OfflineHome({ mapCenter, position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { number, openDialler } = useEmergencyCall();

  return (
    <MapScreen
      header={<RecentRideSosButton />}
      hasTabBar
      renderMap={(bottomInset) => (
        <RideMap fitTo={[mapCenter]} pickup={position} bottomInset={bottomInset} />
      )}
    >
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="title">{t('offline.home.title')}</Text>
          <Text color="textSecondary">{t('offline.home.message')}</Text>
        </View>
        <Illustration name="offline" width={sizes.illustrationSmall} />
      </View>
      <Touchable disabled style={styles.whereTo}>
        <Icon name="search" color="textDisabled" />
        <Text variant="heading" color="textDisabled" style={styles.texts}>
          {t('booking.home.whereTo')}
        </Text>
        <Icon name="wifi-off" color="textDisabled" />
      </Touchable>
      <View>
        <ListRow
          icon="clock"
          title={t('offline.home.history')}
          subtitle={t('offline.home.historyHint')}
          onPress={() => navigation.navigate('Rides')}
        />
        <Divider />
        <ListRow
          icon="phone"
          title={t('offline.home.call', { number })}
          subtitle={t('offline.home.callHint')}
          onPress={openDialler}
        />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  whereTo: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
});
