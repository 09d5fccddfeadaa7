import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet } from '../../components/ui';
import { PinnedFooter } from '../../components/ui/layout/PinnedFooter';
import { useBottomPadding } from '../../components/ui/layout/useBottomPadding';
import { useHardwareBack } from '../../components/ui/layout/useHardwareBack';
import { useScrollOverflow } from '../../components/ui/layout/useScrollOverflow';
import { useActiveSos } from '../../hooks/safety/useActiveSos';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';
import { closeSosScreen, markSafe } from '../../stores/sosStore';
import { colors, spacing } from '../../theme';
import { buildGuestOptions } from '../../utils/ride/guest';
import { AlertStatusList } from './AlertStatusList';
import { OperatorCard } from './OperatorCard';
import { SosHeader } from './SosHeader';

export function SosScreen({ alert }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(alert.guestName);
  const paddingBottom = useBottomPadding();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const { number, openDialler } = useEmergencyCall();
  const sos = useActiveSos(alert);
  const [isConfirmingSafe, setIsConfirmingSafe] = useState(false);
  useHardwareBack(closeSosScreen);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View onAccessibilityEscape={closeSosScreen} style={[styles.screen, { paddingBottom }]}>
      <SosHeader
        raisedAt={alert.raisedAt}
        isDelivered={alert.delivery === 'delivered'}
        onBack={closeSosScreen}
      />
      <ScrollView contentContainerStyle={styles.content} {...scrollViewProps}>
        <OperatorCard
          place={sos.place}
          location={sos.location}
          vehicle={sos.vehicle}
          guestName={alert.guestName}
        />
        <AlertStatusList
          number={number}
          contactAlerts={sos.contactAlerts}
          teamStatus={sos.teamStatus}
          isLocationShown={!alert.guestName}
        />
      </ScrollView>
      <PinnedFooter isContentOverflowing={isOverflowing}>
        <Button
          variant="danger"
          isEmergency
          icon="phone"
          label={t('safety.sos.callAgain', { number })}
          onPress={openDialler}
        />
        <View style={styles.secondaryActions}>
          {sos.isSmsOffered && (
            <Button
              isEmergency
              label={t('safety.sms.open')}
              onPress={sos.openPreparedSms}
              style={styles.action}
            />
          )}
          <Button
            variant="secondary"
            label={t('safety.safe.open', guestOptions)}
            onPress={() => setIsConfirmingSafe(true)}
            style={styles.action}
          />
        </View>
      </PinnedFooter>
      <ConfirmSheet
        isVisible={isConfirmingSafe}
        title={t('safety.safe.title', guestOptions)}
        message={t('safety.safe.message', guestOptions)}
        confirmLabel={t('safety.safe.confirm', guestOptions)}
        cancelLabel={t('safety.safe.keepActive')}
        onConfirm={() => markSafe(alert)}
        onCancel={() => setIsConfirmingSafe(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  secondaryActions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
