import { useTranslation } from 'react-i18next';

import { Button, Card, ModalSheet, Notice, Text } from '../../components/ui';
import { useTripSharing } from '../../hooks/safety/useTripSharing';

/** `ButtonComponent` receives `icon`, `label`, `isLoading` and `onPress`. */
export function ShareTripButton({ rideId, ButtonComponent = Button, ...buttonProps }) {
  const { t } = useTranslation();
  const sharing = useTripSharing(rideId);

  return (
    <>
      <ButtonComponent
        icon={sharing.isSharing ? 'radio' : 'share-2'}
        label={t(sharing.isSharing ? 'sharing.activeAction' : 'sharing.action')}
        isLoading={sharing.isCreatingLink}
        onPress={sharing.isSharing ? sharing.openSheet : sharing.shareLink}
        {...buttonProps}
      />
      {sharing.isSheetOpen && <LiveLinkSheet sharing={sharing} />}
    </>
  );
}

function LiveLinkSheet({ sharing }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible title={t('sharing.sheet.title')} onClose={sharing.closeSheet}>
      <Text color="textSecondary">{t('sharing.sheet.message')}</Text>
      {sharing.urlToCopy && (
        <>
          <Notice icon="info" message={t('sharing.sheet.copyLink')} />
          <Card isMuted>
            <Text selectable variant="bodySmallStrong">
              {sharing.urlToCopy}
            </Text>
          </Card>
        </>
      )}
      {sharing.errorMessage && <Notice tone="danger" message={sharing.errorMessage} />}
      <Button
        icon="share-2"
        label={t('sharing.sheet.shareAgain')}
        isLoading={sharing.isCreatingLink}
        onPress={sharing.shareLink}
      />
      <Button
        variant="secondary"
        label={t('sharing.sheet.stop')}
        isLoading={sharing.isStopping}
        onPress={sharing.stopSharing}
      />
    </ModalSheet>
  );
}
