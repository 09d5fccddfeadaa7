import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, ListRow, SkeletonRows, Text, TextLink } from '../../../components/ui';
import { useIsShortScreen } from '../../../components/ui/layout/useIsShortScreen';
import { usePastOffers } from '../../../hooks/driver/useOffer';
import { sizes } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { PastOfferRow } from '../PastOfferRow';

const RECENT_OFFER_COUNT = 3;
const SHORT_SCREEN_OFFER_COUNT = 1;

export function RecentOffers({ isOnline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePastOffers();
  const offers = query.data?.pages[0].items;
  const shownCount = useIsShortScreen() ? SHORT_SCREEN_OFFER_COUNT : RECENT_OFFER_COUNT;

  return (
    <View>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {t('driver.requests.recent')}
        </Text>
        {offers?.length > shownCount && (
          <TextLink
            label={t('driver.requests.showAll')}
            onPress={() => navigation.navigate('PastOffers')}
          />
        )}
      </View>
      {offers ? (
        <OfferRows offers={offers.slice(0, shownCount)} isOnline={isOnline} />
      ) : (
        <LoadingState query={query} />
      )}
    </View>
  );
}

function LoadingState({ query: { error, refetch } }) {
  return error ? (
    <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />
  ) : (
    <SkeletonRows rowCount={1} />
  );
}

function OfferRows({ offers, isOnline }) {
  const { t } = useTranslation();
  if (offers.length === 0) {
    return (
      <ListRow
        icon="inbox"
        title={t('driver.requests.empty')}
        subtitle={t(isOnline ? 'driver.requests.emptyOnline' : 'driver.requests.emptyOffline')}
      />
    );
  }
  return offers.map((offer, index) => (
    <PastOfferRow key={offer.rideId} offer={offer} isFirst={index === 0} />
  ));
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
