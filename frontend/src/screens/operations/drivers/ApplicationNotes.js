import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, Notice, Text } from '../../../components/ui';
import { ReasonCard } from '../ReasonCard';

/** The approved name, a suspension, and the current or previous rejection. */
export function ApplicationNotes({ application }) {
  const { t } = useTranslation();
  const { name, verifiedName, verification, suspensionReason } = application;
  const { rejectionReason, rejectedParts, previousRejectionReason, previousRejectedParts } =
    application;
  const nameKey = verification === 'approved' ? 'review.verifiedName' : 'review.previousName';
  const rejectionKey = application.isApprovalWithdrawn
    ? 'review.withdrawal.awaiting'
    : 'review.awaiting';
  const formatParts = (parts) => parts.map((part) => t(`review.documents.${part}`)).join(', ');

  return (
    <>
      {verifiedName && verifiedName !== name && (
        <Notice tone="accent" message={t(nameKey, { name: verifiedName })} />
      )}
      {suspensionReason && <ReasonCard title={t('review.suspended')} reason={suspensionReason} />}
      {rejectionReason && (
        <ReasonCard
          title={t(rejectionKey, { parts: formatParts(rejectedParts) })}
          reason={rejectionReason}
        />
      )}
      {previousRejectionReason && (
        <ReasonCard
          title={t('review.previousRejection', { parts: formatParts(previousRejectedParts) })}
          reason={previousRejectionReason}
        />
      )}
    </>
  );
}

export function SamePlateDrivers({ drivers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Notice tone="danger" message={t('review.samePlate.title')} />
      {drivers.map(({ id, name, verification }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t(`operations.status.${verification}`)}
          onPress={() => navigation.push('DriverReview', { driverId: id })}
        />
      ))}
      <Text variant="bodySmall" color="textSecondary">
        {t('review.samePlate.message')}
      </Text>
    </Card>
  );
}
