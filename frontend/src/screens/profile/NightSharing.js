import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '../../components/ui';
import { useConfig } from '../../hooks/common/useConfig';
import { useNightSharing } from '../../hooks/profile/useProfileUpdate';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/format';
import { getContactName } from '../../utils/safety/emergencyContact';
import { SwitchRow } from './SwitchRow';

function formatHour(hour) {
  return formatTime(new Date().setHours(hour, 0));
}

export function NightSharing({ contacts }) {
  const { t } = useTranslation();
  const config = useConfig();
  const { saveNightSharing, isSaving } = useNightSharing(contacts);

  if (!config) {
    return null;
  }
  const hours = { start: formatHour(config.nightStartHour), end: formatHour(config.nightEndHour) };
  return (
    <>
      <Divider />
      <View style={styles.introduction}>
        <Text role="heading" variant="label">
          {t('sharing.night.title')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {contacts.length > 0
            ? t('profile.night.purpose', hours)
            : t('sharing.night.needsContact')}
        </Text>
      </View>
      {contacts.map((contact) => (
        <ContactSwitch
          key={contact.phone}
          contact={contact}
          disabled={isSaving}
          onValueChange={(sharesNightTrips) =>
            saveNightSharing({ phone: contact.phone, sharesNightTrips })
          }
        />
      ))}
    </>
  );
}

function ContactSwitch({ contact, ...switchProps }) {
  const { t } = useTranslation();
  const name = getContactName(contact);
  return (
    <SwitchRow
      label={t('profile.night.shareWith', { name })}
      description={!contact.canReceiveSms && t('sharing.night.needsMobile', { name })}
      value={contact.sharesNightTrips}
      {...switchProps}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xxs, paddingVertical: spacing.md },
});
