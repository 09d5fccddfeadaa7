import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { ActionNotice } from '../../../components/ui/ActionNotice';
import { useOpenCheckIn } from '../../../hooks/driver/useCheckIn';
import { buildDocumentNotice, getRenewalStage } from '../../../utils/documentStatus';

/** What an approved driver must do to keep getting offers. An offline driver's switch asks for the selfie. */
export function VerificationNotices({ profile }) {
  // A profile that an earlier release cached has no `documents`.
  const { online, isSelfieRequired, documents = [] } = profile;
  const { t } = useTranslation();
  const openCheckIn = useOpenCheckIn();

  return (
    <>
      {online && isSelfieRequired && (
        <ActionNotice
          tone="accent"
          icon="camera"
          message={t('checkIn.due')}
          actionLabel={t('checkIn.capture')}
          onAction={openCheckIn}
        />
      )}
      {documents.filter(getRenewalStage).map((record) => (
        <DocumentNotice key={record.document} record={record} />
      ))}
    </>
  );
}

function DocumentNotice({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notice = buildDocumentNotice(record);

  if (record.renewal?.status === 'pending') {
    return <Notice {...notice} />;
  }
  return (
    <ActionNotice
      {...notice}
      actionLabel={t('renewal.renew')}
      onAction={() => navigation.navigate('Renewal', { document: record.document })}
    />
  );
}
