import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../components/ui';
import { SheetButton } from '../../components/ui/layout/SheetButton';
import { LANGUAGES } from '../../utils/languages';
import { LanguageSheet } from './LanguageSheet';

export function LanguagePill() {
  const { name } = LANGUAGES[useTranslation().i18n.language];
  return <LanguageButton ButtonComponent={Pill} label={name} />;
}

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { name } = LANGUAGES[i18n.language];
  return <LanguageButton ButtonComponent={ListRow} title={t('common.language')} subtitle={name} />;
}

function LanguageButton(buttonProps) {
  const { t, i18n } = useTranslation();
  const { name } = LANGUAGES[i18n.language];
  return (
    <SheetButton
      icon="globe"
      aria-label={`${t('common.language')}, ${name}`}
      renderSheet={(closeSheet) => <LanguageSheet onClose={closeSheet} />}
      {...buttonProps}
    />
  );
}
