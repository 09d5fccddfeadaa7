import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconParagraph, ModalSheet } from '../../../components';
import { spacing } from '../../../theme';

const TOPIC_ICONS = { purpose: 'map-pin', choice: 'check-circle', alerts: 'bell' };

/** Google Play requires this explanation before the system asks for background location. */
export function LocationDisclosureSheet({ isLoading, onContinue, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible title={t('driver.permission.disclosure.title')} onClose={onClose}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <IconParagraph
          key={topic}
          icon={icon}
          title={t(`driver.permission.disclosure.${topic}.title`)}
          text={t(`driver.permission.disclosure.${topic}.text`)}
        />
      ))}
      <Button
        label={t('driver.permission.disclosure.confirm')}
        isLoading={isLoading}
        onPress={onContinue}
        style={styles.firstButton}
      />
      <Button variant="secondary" label={t('driver.permission.notNow')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  firstButton: { marginTop: spacing.sm },
});
