import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { mapColors, sizes, spacing } from '../../../theme';
import { IconButton } from '../controls/IconButton';
import { BannerContext } from './BannerContext';
import { MapSheet } from './MapSheet';

/**
 * A map under a sheet, with `header` floating at the top.
 * `renderMap` receives the height that the sheet covers, so that the map can fit its content above it.
 * With `isMapOptional`, the sheet grows up to the header before its content scrolls.
 */
export function MapScreen({
  renderMap,
  header,
  onBack,
  onRecenter,
  footer,
  hasTabBar,
  isMapOptional,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const banner = useContext(BannerContext);
  const [bottomInset, setBottomInset] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  // The map treats the banner as an inset, so that it fits its markers below it.
  const mapInsets = { ...insets, top: insets.top + (banner ? bannerHeight + spacing.xl : 0) };

  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={mapInsets}>{renderMap(bottomInset)}</SafeAreaInsetsContext>
      <View style={[styles.top, { top: insets.top + spacing.md }]}>
        {(onBack || header) && (
          <View style={styles.header}>
            {onBack && (
              <IconButton isFloating icon="arrow-left" label={t('common.back')} onPress={onBack} />
            )}
            {header}
          </View>
        )}
        {banner && (
          <View onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
            {banner}
          </View>
        )}
      </View>
      {onRecenter && (
        <View style={[styles.recenter, { bottom: bottomInset + spacing.lg }]}>
          <IconButton
            isFloating
            icon="crosshairs-gps"
            label={t('common.recenterMap')}
            onPress={onRecenter}
          />
        </View>
      )}
      <MapSheet
        footer={footer}
        hasTabBar={hasTabBar}
        minMapHeight={isMapOptional ? sizes.mapHeaderHeight : sizes.mapMinHeight}
        onHeightChange={setBottomInset}
      >
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
  top: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  recenter: { position: 'absolute', right: spacing.xl },
});
