import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingStore } from '../../stores/bookingStore';
import { useUser } from '../../stores/sessionStore';
import { parseName } from '../../utils/personName';
import { DEFAULT_COUNTRY_CODE, formatPhone, parsePhone } from '../../utils/phone';
import { useFormValidation } from '../common/useFormValidation';

/** Edits the `guest` of the booking draft. `onDone` runs once the draft holds the choice. */
export function useGuestForm({ onDone }) {
  const { t } = useTranslation();
  const user = useUser();
  const { guest, setGuest, pickup, pickupChosenAt } = useBookingStore();
  const [edits, setEdits] = useState({});

  const nameText = edits.nameText ?? guest?.name ?? '';
  const phoneText = edits.phoneText ?? formatPhone(guest?.phone ?? '');
  const name = parseName(nameText);
  const phone = parsePhone(phoneText, DEFAULT_COUNTRY_CODE);
  const validation = useFormValidation({
    name: !name && t('guest.picker.invalidName'),
    phone: getPhoneError(),
  });

  function getPhoneError() {
    if (!phone) {
      return t('auth.welcome.invalidPhone');
    }
    return phone === user.phone ? t('profile.contact.ownPhone') : null;
  }

  function applyEdit(edit) {
    setEdits((current) => ({ ...current, ...edit }));
  }

  function saveGuest(nextGuest) {
    setGuest(nextGuest);
    setEdits({});
    validation.hideErrors();
    onDone();
  }

  function submitGuest() {
    if (validation.validateForm()) {
      saveGuest({ name, phone });
    }
  }

  return {
    isForGuest: edits.isForGuest ?? Boolean(guest),
    selectSelf: () => saveGuest(null),
    selectGuest: () => applyEdit({ isForGuest: true }),
    nameText,
    setNameText: (text) => applyEdit({ nameText: text }),
    nameError: validation.getFieldError('name'),
    phoneText,
    setPhoneText: (text) => applyEdit({ phoneText: text }),
    phoneError: validation.getFieldError('phone'),
    submitGuest,
    isPickupAtPhone: pickup !== null && pickupChosenAt === null,
  };
}
