import { create } from 'zustand';

import { hasEnded, useRideStore } from './rideStore';

/** @typedef {import('../services/api/apiTypes').components['schemas']['Place']} Place */

/** @typedef {{pickupAt: string, weekdays: number[] | null}} Schedule */

const CHOSEN_PICKUP_TTL_MS = 15 * 60_000;

const EMPTY_STOPS = {
  /** @type {Place | null} */
  pickup: null,
  /** When the passenger chose or edited `pickup`; null while it follows the phone's position. */
  pickupChosenAt: null,
  /** @type {Place | null} */
  drop: null,
  /** Text typed into each field since its place was chosen; null while it is unedited. */
  searchTexts: { pickup: null, drop: null },
};

const EMPTY_DRAFT = {
  ...EMPTY_STOPS,
  /** @type {Schedule | null} Null for a ride now. */
  schedule: null,
  /** @type {{name: string, phone: string} | null} Null when the passenger rides. */
  guest: null,
  rideType: 'mini',
  choices: { paymentMethod: 'cash', womanTravellerConfirmed: false, hasMaleCompanion: false },
};

export const useBookingStore = create((set, get) => {
  // A field holds a place or typed text, never both, so no ride uses a place that is not shown.
  function updateField(field, { place = null, searchText = null, isChosen = true }) {
    set(({ searchTexts }) => ({
      [field]: place,
      searchTexts: { ...searchTexts, [field]: searchText },
      ...(field === 'pickup' && { pickupChosenAt: isChosen ? Date.now() : null }),
    }));
  }

  return {
    ...EMPTY_DRAFT,
    setPlace: (field, place) => updateField(field, { place }),
    setSearchText: (field, searchText) => updateField(field, { searchText }),
    /** Sets a pickup that follows the phone's position from then on. `place` may be null. */
    setCurrentPickup: (place) => updateField('pickup', { place, isChosen: false }),
    setSchedule: (schedule) => set({ schedule }),
    setGuest: (guest) => set({ guest }),
    setRideType: (rideType) => set({ rideType }),
    updateChoices: (changes) => set(({ choices }) => ({ choices: { ...choices, ...changes } })),

    /** Clears the guest and the stops, except a chosen pickup. */
    startBooking() {
      const { pickup, pickupChosenAt } = get();
      set({
        ...EMPTY_STOPS,
        guest: null,
        ...(selectChosenPickup(get()) && { pickup, pickupChosenAt }),
      });
    },

    discardExpiredPickup() {
      const { pickupChosenAt, setCurrentPickup } = get();
      if (pickupChosenAt !== null && Date.now() - pickupChosenAt >= CHOSEN_PICKUP_TTL_MS) {
        setCurrentPickup(null);
      }
    },

    /** `earliestPickupAt` is in epoch milliseconds. */
    discardScheduleBefore(earliestPickupAt) {
      const { schedule } = get();
      if (schedule && Date.parse(schedule.pickupAt) < earliestPickupAt) {
        set({ schedule: null });
      }
    },

    resetBooking: () => set(EMPTY_DRAFT),
  };
});

export function selectChosenPickup({ pickup, pickupChosenAt }) {
  return pickupChosenAt === null ? null : pickup;
}

// Not in the booking's onSuccess: after a lost response, the ride arrives through the socket.
useRideStore.subscribe(({ ride }, previous) => {
  if (ride && ride.id !== previous.ride?.id && !hasEnded(ride)) {
    useBookingStore.getState().resetBooking();
  }
});

// The same party usually books again after a cancellation, by any route and after a restart too.
useRideStore.subscribe(({ ride }, previous) => {
  if (ride !== previous.ride && ride?.status === 'cancelled') {
    const { paymentMethod, hasMaleCompanion } = ride;
    useBookingStore.getState().updateChoices({ paymentMethod, hasMaleCompanion });
  }
});
