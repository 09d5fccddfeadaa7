import { StyleSheet, View } from 'react-native';

import { useActiveSosAlert } from '../../../hooks/safety/useActiveSos';
import { useIsOffline } from '../../../stores/connectionStore';
import { sizes, spacing } from '../../../theme';
import { OfflinePill } from '../../app/OfflinePill';
import { InboxBell } from '../../inbox/InboxBell';
import { RecentRideSosButton, useIsSosButtonShown } from '../../safety/SosButton';
import { AvailabilityToggle, AvailabilityToggleSkeleton } from './AvailabilityToggle';

/** While SOS is shown, the bell moves to a second row: toasts cover that row, and not the first. */
export function HomeHeader({ profileQuery: { data: profile, isPending } }) {
  const isSosShown = useIsSosButtonShown();
  const isSosActive = useActiveSosAlert() !== null;
  const isOffline = useIsOffline();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={[styles.toggle, isSosActive && styles.compactToggle]}>
          {profile && <AvailabilityToggle profile={profile} isCompact={isSosActive} />}
          {isPending && <AvailabilityToggleSkeleton />}
        </View>
        <View>
          <RecentRideSosButton />
          {!isSosShown && <InboxBell isFloating />}
        </View>
      </View>
      <View style={styles.row}>
        {isOffline && <OfflinePill />}
        <View style={styles.bell}>{isSosShown && <InboxBell isFloating />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Centres the taller toggle on SOS, which has the same position on every screen.
  toggle: { flex: 1, marginVertical: (sizes.touchTarget - sizes.control) / 2 },
  compactToggle: { alignItems: 'flex-start' },
  bell: { marginLeft: 'auto' },
});
