import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Text } from '../../../components/ui';
import { Touchable } from '../../../components/ui/controls/Touchable';
import { useContactInvitation } from '../../../hooks/safety/useContactInvitation';
import { useUser } from '../../../stores/sessionStore';
import { radii, sizes, spacing } from '../../../theme';
import { ContactSheet } from '../../profile/ContactSheet';

/** A row that opens the contact form. An automatic sheet would cover the ride code and SOS. */
export function ContactInvitation({ rideId }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isAdding, setIsAdding] = useState(false);
  const { isInvited, dismissInvitation } = useContactInvitation(user, rideId);

  if (!isInvited) {
    return null;
  }
  return (
    <>
      <Card isMuted style={styles.row}>
        <Touchable onPress={() => setIsAdding(true)} style={styles.prompt}>
          <Icon name="shield-check" color="accent" />
          <Text variant="bodySmallStrong" style={styles.text}>
            {t('profile.contact.invitation')}
          </Text>
        </Touchable>
        <Touchable
          aria-label={t('profile.contact.dismissInvitation')}
          onPress={dismissInvitation}
          style={styles.dismiss}
        >
          <Icon name="x" color="textSecondary" />
        </Touchable>
      </Card>
      <ContactSheet user={user} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: radii.compact },
  prompt: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
