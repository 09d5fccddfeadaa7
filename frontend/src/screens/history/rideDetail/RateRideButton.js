import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice } from '../../../components/ui';
import { useRatingForm } from '../../../hooks/ride/useRatingForm';
import { RatingFields } from '../../ride/RatingFields';

/** The form state is held outside the sheet, so closing the sheet keeps a typed comment. */
export function RateRideButton({ ride }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const form = useRatingForm(ride, closeSheet);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="star-outline"
        label={t('history.detail.rate')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet isVisible={isSheetVisible} title={t('history.detail.rate')} onClose={closeSheet}>
        <RatingFields driver={ride.driver} form={form} />
        {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
        <Button
          label={t('history.detail.sendRating')}
          disabled={form.stars === 0}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}
