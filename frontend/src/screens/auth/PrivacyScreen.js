import { useTranslation } from 'react-i18next';

import { IconParagraph, Screen } from '../../components/ui';

const SECTIONS = [
  { key: 'account', icon: 'user' },
  { key: 'rides', icon: 'clock' },
  { key: 'scheduledRides', icon: 'calendar' },
  { key: 'guests', icon: 'user-plus' },
  { key: 'location', icon: 'map-pin' },
  { key: 'safety', icon: 'shield' },
  { key: 'sharing', icon: 'share-2' },
  { key: 'chat', icon: 'phone' },
  { key: 'drivers', icon: 'file-text' },
  { key: 'checkIns', icon: 'camera' },
  { key: 'support', icon: 'message-circle' },
  { key: 'phone', icon: 'smartphone' },
  { key: 'deletion', icon: 'trash-2' },
];

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('auth.privacy.title')} onBack={navigation.goBack}>
      {SECTIONS.map(({ key, icon }) => (
        <IconParagraph
          key={key}
          icon={icon}
          title={t(`auth.privacy.${key}.title`)}
          text={t(`auth.privacy.${key}.text`)}
        />
      ))}
    </Screen>
  );
}
