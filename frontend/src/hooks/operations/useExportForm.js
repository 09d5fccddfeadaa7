import { useMutation } from '@tanstack/react-query';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadExport } from '../../services/api/operations/exports';
import { getDevice } from '../../services/device';
import { convertToLocalTime } from '../../utils/scheduling/serviceTime';
import { getServerNow } from '../../utils/serverClock';
import { parseDayFirstDate } from '../../utils/validUntil';
import { useTimeZone } from '../common/useConfig';

export const PERIODS = ['thisMonth', 'lastMonth', 'today'];

function formatPeriod(period, timeZone) {
  const today = parseISO(convertToLocalTime(getServerNow(), timeZone).day);
  const lastMonth = subMonths(today, 1);
  const [from, to] = {
    thisMonth: [startOfMonth(today), today],
    lastMonth: [startOfMonth(lastMonth), endOfMonth(lastMonth)],
    today: [today, today],
  }[period];
  return { from: format(from, 'dd/MM/yyyy'), to: format(to, 'dd/MM/yyyy') };
}

async function shareExport({ kind, range }) {
  const file = await downloadExport(kind, range);
  await getDevice().fileSharing.shareCsvFile(file);
}

/** Date errors are hidden from an edit until the next validation. */
export function useExportForm() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [typedTexts, setTypedTexts] = useState(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const mutation = useMutation({ mutationFn: shareExport });

  const texts = typedTexts ?? formatPeriod(period, timeZone);
  const dates = { from: parseDayFirstDate(texts.from).date, to: parseDayFirstDate(texts.to).date };
  const isReversed = Boolean(dates.from && dates.to && dates.to < dates.from);
  const range = dates.from && dates.to && !isReversed ? dates : null;

  function getFieldError(name) {
    if (!dates[name]) {
      return t('exports.error.date');
    }
    return name === 'to' && isReversed ? t('exports.error.order') : null;
  }

  function buildField(name) {
    return {
      text: texts[name],
      errorMessage: areErrorsVisible ? getFieldError(name) : null,
      changeText(text) {
        setTypedTexts({ ...texts, [name]: text });
        setAreErrorsVisible(false);
      },
      validateField: () => setAreErrorsVisible(true),
    };
  }

  function selectPeriod(newPeriod) {
    setPeriod(newPeriod);
    setTypedTexts(null);
  }

  function startExport(kind) {
    setAreErrorsVisible(true);
    if (range) {
      mutation.mutate({ kind, range });
    }
  }

  return {
    period: typedTexts ? null : period,
    fromField: buildField('from'),
    toField: buildField('to'),
    range,
    lastKind: mutation.variables?.kind,
    isPending: mutation.isPending,
    error: mutation.error,
    selectPeriod,
    startExport,
  };
}
