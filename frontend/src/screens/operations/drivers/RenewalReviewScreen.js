import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/ui';
import {
  useRenewalApproval,
  useRenewalRejection,
} from '../../../hooks/operations/useDailyVerification';
import { spacing } from '../../../theme';
import { formatTimeOrDate } from '../../../utils/chat/messageTime';
import { PersonRow } from '../PersonRow';
import { ReasonSheet } from '../ReasonSheet';
import { CardButton } from '../RecordCard';
import { DocumentTile } from './DocumentTile';
import { ValidityRow } from './DocumentValidity';
import { ValidUntilField } from './ValidUntilField';

/** The route's param `expiringDocument` is an item of the Expiring list that has a `renewal`. */
export function RenewalReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { expiringDocument } = route.params;
  const { driver, document, renewal } = expiringDocument;
  const nameKey = `review.validity.document.${document}`;
  const goBack = () => navigation.goBack();
  const { dateField, isApproving, submitApproval } = useRenewalApproval(expiringDocument, goBack);
  const rejection = useRenewalRejection(expiringDocument, goBack);
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <Screen
      title={t('review.renewal.title')}
      onBack={goBack}
      footer={
        <View style={styles.buttons}>
          <CardButton
            isCompact={false}
            label={t('review.reject')}
            disabled={isApproving}
            onPress={() => setIsRejecting(true)}
          />
          <CardButton
            isCompact={false}
            variant="primary"
            label={t('review.approve')}
            isLoading={isApproving}
            onPress={submitApproval}
          />
        </View>
      }
    >
      <PersonRow
        person={driver}
        subtitle={t('review.renewal.sentAt', { time: formatTimeOrDate(renewal.submittedAt) })}
      />
      <DocumentTile
        name={t(nameKey)}
        url={renewal.photoUrl}
        onPress={() =>
          navigation.navigate('PhotoViewer', { titleKey: nameKey, url: renewal.photoUrl })
        }
      />
      <ValidUntilField label={t('review.renewal.newDate')} field={dateField} />
      <ValidityRow validity={expiringDocument} />
      <ReasonSheet
        isVisible={isRejecting}
        title={t('review.renewal.rejectionTitle')}
        message={t('review.rejection.message')}
        confirmLabel={t('review.renewal.reject')}
        draftKey={`renewal:${renewal.id}`}
        action={rejection}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.md } });
