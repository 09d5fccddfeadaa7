import { create } from 'zustand';

/** @typedef {import('../services/apiTypes').components['schemas']['Place']} Place */

const EMPTY_DRAFT = {
  /** @type {Place | null} */
  pickup: null,
  /** @type {Place | null} */
  drop: null,
  /** Text typed into each field since its place was chosen; null while it is unedited. */
  searchTexts: { pickup: null, drop: null },
  rideType: 'mini',
};

export const useBookingStore = create((set) => {
  // A field holds a place or typed text, never both, so no ride uses a place that is not shown.
  function updateField(field, { place = null, searchText = null }) {
    set(({ searchTexts }) => ({
      [field]: place,
      searchTexts: { ...searchTexts, [field]: searchText },
    }));
  }

  return {
    ...EMPTY_DRAFT,
    setPlace: (field, place) => updateField(field, { place }),
    setSearchText: (field, searchText) => updateField(field, { searchText }),
    setPickup: (place) => updateField('pickup', { place }),
    setDrop: (place) => updateField('drop', { place }),
    setRideType: (rideType) => set({ rideType }),
    resetBooking: () => set(EMPTY_DRAFT),
  };
});
