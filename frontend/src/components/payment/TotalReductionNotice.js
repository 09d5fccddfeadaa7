import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../utils/format';
import { Notice } from '../ui/Notice';

/** Shown once `totalAmount` is lower than at mount, as after the waiver of a carried fee. */
export function TotalReductionNotice({ totalAmount }) {
  const { t } = useTranslation();
  const [initialAmount] = useState(totalAmount);

  if (totalAmount >= initialAmount) {
    return null;
  }
  const amounts = { previous: formatRupees(initialAmount), amount: formatRupees(totalAmount) };
  return (
    <Notice tone="accent" icon="arrow-down-circle" message={t('payment.totalFell', amounts)} />
  );
}
