import { convertIndicDigits } from '../digits';

export const MAX_MODEL_LENGTH = 50;
export const PLATE_LENGTH = { min: 4, max: 12 };

// Includes the zero-width characters and dashes that keyboards and pasted text insert.
const SEPARATOR_PATTERN = /[\s.\u200b-\u2015-]/g;
const PLATE_PATTERN = new RegExp(`^[A-Z0-9]{${PLATE_LENGTH.min},${PLATE_LENGTH.max}}$`);

/** Returns the plate as the server stores it, or null: "ka-01 ab १२३४" → "KA01AB1234". */
export function parsePlate(text) {
  const plate = convertIndicDigits(text.normalize('NFKC'))
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
  return PLATE_PATTERN.test(plate) ? plate : null;
}

/** Returns the vehicle with normalized fields. A field that is invalid is null. */
export function parseVehicle({ type, model, plate }) {
  return { type, model: model.trim() || null, plate: parsePlate(plate) };
}
