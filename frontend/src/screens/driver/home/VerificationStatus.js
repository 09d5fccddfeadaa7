import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, IconCircle, Notice, Text } from '../../../components/ui';
import { useOpenOnboarding } from '../../../hooks/driver/useOnboarding';
import { useOnboardingStore } from '../../../stores/onboardingStore';
import { spacing } from '../../../theme';
import { formatDateAndTime } from '../../../utils/chat/messageTime';

const APPEARANCES = {
  missing: { name: 'shield-check', tone: 'accent' },
  pending: { name: 'clock', tone: 'accent' },
  approved: { name: 'check-decagram', tone: 'accent' },
  rejected: { name: 'alert-circle', tone: 'danger' },
  withdrawn: { name: 'alert-circle', tone: 'danger' },
};

/** `profile.verification` is null until the driver has submitted documents. */
export function VerificationStatus({ profile }) {
  const { t } = useTranslation();
  const status = profile.isApprovalWithdrawn ? 'withdrawn' : (profile.verification ?? 'missing');
  return (
    <View aria-live="polite" style={styles.status}>
      <View style={styles.header}>
        <IconCircle {...APPEARANCES[status]} />
        <Text variant="title" style={styles.title}>
          {t(`driver.verification.${status}.title`)}
        </Text>
      </View>
      <Text color="textSecondary">{t(`driver.verification.${status}.message`)}</Text>
      {status === 'pending' && (
        <Notice
          icon="check"
          message={t('onboarding.status.sentAt', { time: formatDateAndTime(profile.submittedAt) })}
        />
      )}
      {profile.verification === 'rejected' && <Rejection profile={profile} />}
    </View>
  );
}

function Rejection({ profile: { rejectionReason, rejectedParts } }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.rejection}>
      <View style={styles.parts}>
        {rejectedParts.map((part) => (
          <Badge
            key={part}
            tone="danger"
            icon="camera"
            label={t(`onboarding.parts.${part}.name`)}
          />
        ))}
      </View>
      <Text>{rejectionReason}</Text>
    </Card>
  );
}

/** Opens the driver's remaining onboarding steps. Renders nothing without any. */
export function VerificationAction({ profile }) {
  const { t } = useTranslation();
  const openOnboarding = useOpenOnboarding(profile);
  const isStarted = Object.keys(useOnboardingStore().photoIds).length > 0;
  const labelKeys = { missing: isStarted ? 'resume' : 'start', rejected: 'resubmit' };
  const labelKey = labelKeys[profile.verification ?? 'missing'];

  return (
    labelKey && (
      <Button
        label={t(`onboarding.status.${labelKey}`)}
        onPress={() => openOnboarding()}
        style={styles.action}
      />
    )
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: { marginBottom: spacing.lg },
  rejection: { gap: spacing.sm, padding: spacing.md },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
