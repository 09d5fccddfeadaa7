import { useTranslation } from 'react-i18next';

import { FilterPills, Screen, Text } from '../../components/ui';
import { useSingleSelection } from '../../hooks/common/useSelection';
import { useApplication } from '../../hooks/operations/useDriverReview';
import { formatPlate } from '../../utils/format';
import { DOCUMENT_PARTS } from '../../utils/onboardingSteps';
import { ZoomableDocument } from './drivers/ZoomableDocument';
import { LoadingScreen } from './LoadingScreen';

export function DocumentViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.driverId);
  const [part, setPart] = useSingleSelection(route.params.part);
  const title = t(`review.documents.${part}`);
  const goBack = () => navigation.goBack();

  if (!query.data) {
    return <LoadingScreen title={title} query={query} onBack={goBack} />;
  }

  const { name, vehicle, documentUrls } = query.data;
  return (
    <Screen
      isScrollable={false}
      title={title}
      onBack={goBack}
      footer={
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('review.documents.zoomHint')}
        </Text>
      }
    >
      <FilterPills
        filters={DOCUMENT_PARTS}
        selectedFilter={part}
        getLabel={(filter) => t(`review.documents.short.${filter}`)}
        onSelect={setPart}
      />
      <ZoomableDocument key={documentUrls[part]} url={documentUrls[part]} label={title} />
      <Text variant="label" align="center">{`${name} · ${formatPlate(vehicle.plate)}`}</Text>
    </Screen>
  );
}
