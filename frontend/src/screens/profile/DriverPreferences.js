import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Switch, Text } from '../../components';
import { useDriverPreferences } from '../../hooks/useDriverPreferences';
import { spacing } from '../../theme';
import { ProfileSection } from './ProfileSection';

/** Empty until she has submitted her documents: she gets no requests before that. */
export function DriverPreferences() {
  const { t } = useTranslation();
  const { profile, savePreferences, isSaving } = useDriverPreferences();

  if (!profile?.verification) {
    return null;
  }
  const label = t('profile.requests.maleCompanion');
  return (
    <ProfileSection title={t('profile.requests.title')}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label">{label}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`profile.requests.${profile.acceptsMaleCompanion ? 'accepted' : 'declined'}`)}
          </Text>
        </View>
        <Switch
          label={label}
          value={profile.acceptsMaleCompanion}
          disabled={isSaving}
          onValueChange={(acceptsMaleCompanion) => savePreferences({ acceptsMaleCompanion })}
        />
      </View>
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
