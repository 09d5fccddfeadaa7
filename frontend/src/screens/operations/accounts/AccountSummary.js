import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Notice, TextLink } from '../../../components/ui';
import { useDialler } from '../../../hooks/common/useExternalApps';
import { useSignInUnlock } from '../../../hooks/operations/useOperationsDecisions';
import { formatDate, formatMonth, formatPlate, formatTime } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { PersonHeader } from '../PersonHeader';
import { PersonRow } from '../PersonRow';
import { ReasonCard } from '../ReasonCard';
import { hasDifferentVerifiedName } from './verifiedName';

export function AccountSummary({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDialler = useDialler();

  return (
    <>
      <PersonHeader
        name={account.name}
        caption={t('operations.account.joined', {
          role: t(`operations.role.${account.role}`),
          month: formatMonth(account.createdAt),
        })}
        status={account.status}
      />
      {account.deletedAt && (
        <Notice
          message={t('operations.account.deleted', { date: formatDate(account.deletedAt) })}
        />
      )}
      {account.awaitsSuspensionReview && (
        <Notice tone="accent" icon="clock" message={t('operations.account.awaitsReview')} />
      )}
      {account.suspendedAt && (
        <ReasonCard
          title={t('operations.account.suspendedOn', { date: formatDate(account.suspendedAt) })}
          reason={account.suspensionReason}
        />
      )}
      <View>
        {account.linkedAccounts.map((linkedAccount) => (
          <PersonRow
            key={linkedAccount.id}
            person={linkedAccount}
            subtitle={t('operations.account.linked', { context: linkedAccount.status })}
          />
        ))}
        {hasDifferentVerifiedName(account) && (
          <ListRow
            icon="user-check"
            title={account.verifiedName}
            subtitle={t('operations.account.verifiedName')}
          />
        )}
        <ListRow
          icon="phone"
          title={formatPhone(account.phone)}
          subtitle={t('operations.account.call')}
          onPress={() => openDialler(account.phone)}
        />
        {account.verification && (
          <ListRow
            icon="file-text"
            title={t('operations.account.documents')}
            subtitle={`${t(`operations.status.${account.verification}`)} · ${formatPlate(account.plate)}`}
            onPress={() => navigation.navigate('DriverReview', { driverId: account.id })}
          />
        )}
        {account.verification && (
          <ListRow
            icon="bar-chart-2"
            title={t('operations.account.earnings')}
            onPress={() =>
              navigation.navigate('DriverEarnings', { driverId: account.id, name: account.name })
            }
          />
        )}
        {account.signInLockedUntil && <SignInLockRow account={account} />}
      </View>
    </>
  );
}

function SignInLockRow({ account: { phone, signInLockedUntil } }) {
  const { t } = useTranslation();
  const unlock = useSignInUnlock(phone);

  return (
    <ListRow
      icon="lock"
      title={t('operations.signInLock.title')}
      subtitle={t('operations.signInLock.until', { time: formatTime(signInLockedUntil) })}
      trailing={
        <TextLink
          label={t('operations.signInLock.unlock')}
          disabled={unlock.isPending}
          onPress={() => unlock.mutate()}
        />
      }
    />
  );
}
