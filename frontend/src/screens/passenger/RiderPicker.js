import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NameAndPhoneFields } from '../../components/NameAndPhoneFields';
import { Button, Card, Icon, ModalSheet, Notice, Text } from '../../components/ui';
import { useGuestForm } from '../../hooks/booking/useGuestForm';
import { useBookingStore } from '../../stores/bookingStore';
import { radii, sizes, spacing } from '../../theme';
import { getGuestName } from '../../utils/ride/guest';

const MAX_BUTTON_WIDTH = 148;

/** Shows and changes the `guest` of the booking draft. Closing the sheet keeps the typed text. */
export function RiderPicker({ disabled, style }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const form = useGuestForm({ onDone: closeSheet });
  const name = useBookingStore(getGuestName);
  const label = name ? t('guest.picker.forGuest', { name }) : t('guest.picker.forMe');

  return (
    <>
      <Card
        isMuted
        aria-label={`${t('guest.picker.title')} ${label}`}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, style]}
      >
        <Text
          variant="bodySmallStrong"
          color={name ? 'accent' : 'textPrimary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={sizes.iconSmall} color="textSecondary" />
      </Card>
      <ModalSheet
        isVisible={isSheetOpen}
        title={t('guest.picker.title')}
        footer={
          form.isForGuest && <Button label={t('guest.picker.save')} onPress={form.submitGuest} />
        }
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={t('guest.picker.title')} style={styles.options}>
          <RiderOption
            icon="user"
            label={t('guest.picker.me')}
            isSelected={!form.isForGuest}
            onPress={form.selectSelf}
          />
          <RiderOption
            icon="user-plus"
            label={t('guest.picker.anotherWoman')}
            isSelected={form.isForGuest}
            onPress={form.selectGuest}
          />
        </View>
        {form.isForGuest && <GuestFields form={form} />}
        <Notice icon="message-square" message={t('guest.picker.hint')} />
      </ModalSheet>
    </>
  );
}

function RiderOption({ icon, label, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Icon name={icon} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

function GuestFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <NameAndPhoneFields
        form={form}
        nameLabel={t('guest.picker.nameLabel')}
        phoneLabel={t('guest.picker.phoneLabel')}
        onSubmit={form.submitGuest}
      />
      {form.isPickupAtPhone && (
        <Notice tone="accent" icon="map-pin" message={t('guest.picker.ownPickup')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: MAX_BUTTON_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.compact,
  },
  label: { flexShrink: 1 },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
