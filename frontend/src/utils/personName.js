export const NAME_LENGTH = { min: 2, max: 50 };

/** Returns `text` with single spaces and no outer ones, or null when its length is not valid. */
export function parseName(text) {
  const name = text.trim().replace(/\s+/g, ' ');
  const characterCount = Array.from(name).length;
  return characterCount >= NAME_LENGTH.min && characterCount <= NAME_LENGTH.max ? name : null;
}
