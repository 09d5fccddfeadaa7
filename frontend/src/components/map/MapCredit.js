import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';

/** True while routes and places come from OpenStreetMap, whose licence requires the credit. */
export const MapCreditContext = createContext(false);

export function MapCredit({ style }) {
  const { t } = useTranslation();
  const isRequired = useContext(MapCreditContext);

  return (
    isRequired && (
      <Text variant="caption" color="textSecondary" style={style}>
        {t('common.mapCredit')}
      </Text>
    )
  );
}
