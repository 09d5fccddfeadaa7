import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ErrorState, ListRow, SkeletonRows } from '../../components/ui';
import { useSavedPlaces } from '../../hooks/profile/useSavedPlaces';
import { getSavedPlaceName, PLACE_KIND_ICONS, UNIQUE_PLACE_KINDS } from '../../utils/place';
import { ProfileSection } from './ProfileSection';

export function SavedPlaceList() {
  const { t } = useTranslation();
  const { data: savedPlaces, isError, refetch } = useSavedPlaces();

  if (isError && !savedPlaces) {
    return (
      <ErrorState isCompact message={t('profile.places.loadFailed')} onRetry={() => refetch()} />
    );
  }
  return (
    <ProfileSection title={t('profile.places.title')}>
      {savedPlaces ? <PlaceRows savedPlaces={savedPlaces} /> : <SkeletonRows />}
    </ProfileSection>
  );
}

function PlaceRows({ savedPlaces }) {
  const otherPlaces = savedPlaces.filter(({ kind }) => kind === 'other');
  return (
    <>
      {UNIQUE_PLACE_KINDS.map((kind) => (
        <Fragment key={kind}>
          <PlaceRow kind={kind} savedPlace={savedPlaces.find((saved) => saved.kind === kind)} />
          <Divider />
        </Fragment>
      ))}
      {otherPlaces.map((savedPlace) => (
        <Fragment key={savedPlace.id}>
          <PlaceRow kind="other" savedPlace={savedPlace} />
          <Divider />
        </Fragment>
      ))}
      <PlaceRow kind="other" />
    </>
  );
}

/** Without `savedPlace`, the row adds a place of `kind`. */
function PlaceRow({ kind, savedPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={savedPlace || kind !== 'other' ? PLACE_KIND_ICONS[kind] : 'plus'}
      title={savedPlace ? getSavedPlaceName(savedPlace) : t(`profile.places.add.${kind}`)}
      subtitle={savedPlace?.place.label}
      onPress={() => navigation.navigate('SavedPlace', { kind, savedPlace })}
    />
  );
}
