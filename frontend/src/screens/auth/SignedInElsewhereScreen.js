import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconCircle, Screen, Text } from '../../components/ui';
import { setSignedInElsewhere } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { EmergencyCallButton } from '../support/EmergencyCallButton';

export function SignedInElsewhereScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('auth.signedInElsewhere.signIn')}
            onPress={() => setSignedInElsewhere(false)}
          />
          <EmergencyCallButton />
        </>
      }
    >
      <View style={styles.explanation}>
        <IconCircle name="smartphone" tone="accent" />
        <Text variant="display">{t('auth.signedInElsewhere.title')}</Text>
        <Text role="alert" color="textSecondary">
          {t('auth.signedInElsewhere.message')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
