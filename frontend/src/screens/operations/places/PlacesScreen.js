import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
} from '../../../components/ui';
import { useAddedPlaces, usePlaceRemoval } from '../../../hooks/operations/useAddedPlaces';
import { formatTimeOrDate } from '../../../utils/chat/messageTime';
import { getErrorMessage } from '../../../utils/errorMessage';

export function PlacesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAddedPlaces();

  return (
    <Screen
      isScrollable={false}
      title={t('places.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('places.add')} onPress={() => navigation.navigate('AddPlace')} />}
    >
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="emptyHistory"
            title={t('places.emptyTitle')}
            message={t('places.emptyMessage')}
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <PlaceRow place={item} />}
      />
    </Screen>
  );
}

function PlaceRow({ place: { id, name, area, addedAt } }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const removal = usePlaceRemoval(id, closeSheet);

  function openSheet() {
    removal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="map-pin"
        title={name}
        subtitle={[area, formatTimeOrDate(addedAt)].filter(Boolean).join(' · ')}
        trailing={
          <IconButton icon="trash-2" label={t('places.remove', { name })} onPress={openSheet} />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('places.removeTitle', { name })}
        message={t('places.removeMessage')}
        errorMessage={getErrorMessage(removal.error)}
        confirmLabel={t('places.confirmRemove')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
        onCancel={closeSheet}
      />
    </>
  );
}
