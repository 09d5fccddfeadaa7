import { useTranslation } from 'react-i18next';

import { Button, IconParagraph, ModalSheet } from '../../../components/ui';

const TOPIC_ICONS = { purpose: 'map-pin', choice: 'check-circle', alerts: 'bell' };

/** Google Play requires this explanation before the system asks for background location. */
export function LocationDisclosureSheet({ isLoading, onContinue, onClose }) {
  const { t } = useTranslation();
  return (
    <ModalSheet
      isVisible
      title={t('driver.permission.disclosure.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('driver.permission.disclosure.confirm')}
            isLoading={isLoading}
            onPress={onContinue}
          />
          <Button variant="secondary" label={t('driver.permission.notNow')} onPress={onClose} />
        </>
      }
    >
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <IconParagraph
          key={topic}
          icon={icon}
          title={t(`driver.permission.disclosure.${topic}.title`)}
          text={t(`driver.permission.disclosure.${topic}.text`)}
        />
      ))}
    </ModalSheet>
  );
}
