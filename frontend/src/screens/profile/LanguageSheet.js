import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ModalSheet, Text } from '../../components/ui';
import { getDevice } from '../../services/device';
import { chooseLanguage } from '../../stores/languageStore';
import { spacing } from '../../theme';
import { LANGUAGES } from '../../utils/languages';

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const currentLanguage = i18n.language;
  const { haptics } = getDevice();

  function selectLanguage(language) {
    haptics.playSelection();
    chooseLanguage(language);
    onClose();
  }

  return (
    <ModalSheet isVisible title={t('common.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('common.language')} style={styles.options}>
        {Object.entries(LANGUAGES).map(([language, { name }]) => (
          <Card
            key={language}
            role="radio"
            aria-checked={language === currentLanguage}
            accessibilityLanguage={language}
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
            style={styles.option}
          >
            <Text variant="heading">{name}</Text>
            {language === currentLanguage && <Icon name="check" color="accent" />}
          </Card>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
