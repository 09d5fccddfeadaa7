import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListRow } from '../../../components/ui';
import { DOCUMENT_PARTS } from '../../../utils/onboardingSteps';

const PART_ICONS = {
  licence: 'credit-card',
  id: 'file-text',
  selfie: 'smile',
  registration: 'truck',
};

export function DocumentList({ rejectedParts, onSelect }) {
  const { t } = useTranslation();
  return (
    <View>
      {DOCUMENT_PARTS.map((part) => (
        <ListRow
          key={part}
          icon={PART_ICONS[part]}
          title={t(`onboarding.parts.${part}.name`)}
          trailing={
            rejectedParts.includes(part) ? (
              <Badge tone="danger" label={t('onboarding.documents.rejected')} />
            ) : null
          }
          onPress={() => onSelect(part)}
        />
      ))}
    </View>
  );
}
