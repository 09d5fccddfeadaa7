import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextLink } from '../../components/ui';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';

export function EmergencyCallLink() {
  const { t } = useTranslation();
  const { number, openDialler } = useEmergencyCall();
  return (
    <TextLink label={t('safety.call.link', { number })} onPress={openDialler} style={styles.link} />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center', marginTop: 'auto' } });
