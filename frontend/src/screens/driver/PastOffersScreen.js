import { useTranslation } from 'react-i18next';

import { PagedList, Screen } from '../../components/ui';
import { usePastOffers } from '../../hooks/driver/useOffer';
import { getErrorMessage } from '../../utils/errorMessage';
import { PastOfferRow } from './PastOfferRow';

export function PastOffersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePastOffers();

  return (
    <Screen title={t('driver.requests.title')} onBack={navigation.goBack} isScrollable={false}>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        keyExtractor={(offer) => offer.rideId}
        renderItem={({ item, index }) => <PastOfferRow offer={item} isFirst={index === 0} />}
      />
    </Screen>
  );
}
