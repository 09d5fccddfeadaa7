import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../../components/ui';
import { ZoomableDocument } from './ZoomableDocument';

/** The selfie or renewal photo at the route's param `url`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { titleKey, url } = route.params;
  const title = t(titleKey);

  return (
    <Screen
      isScrollable={false}
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('review.documents.zoomHint')}
        </Text>
      }
    >
      <ZoomableDocument url={url} label={title} />
    </Screen>
  );
}
