import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow } from '../../../components';

const PART_ICONS = {
  licence: 'credit-card',
  id: 'file-text',
  selfie: 'smile',
  registration: 'truck',
};

/** With `onSelect`, each row is a button. */
export function DocumentList({ parts, rejectedParts, onSelect }) {
  const { t } = useTranslation();
  return (
    <View>
      {parts.map((part) => (
        <ListRow
          key={part}
          icon={PART_ICONS[part]}
          title={t(`onboarding.parts.${part}.name`)}
          trailing={
            rejectedParts.includes(part) ? (
              <Badge tone="danger" label={t('onboarding.documents.rejected')} />
            ) : null
          }
          onPress={onSelect && (() => onSelect(part))}
        />
      ))}
    </View>
  );
}
