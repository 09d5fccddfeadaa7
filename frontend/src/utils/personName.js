export const NAME_LENGTH = { min: 2, max: 50 };

const LETTER = /\p{L}/gu;
const MIN_FIRST_NAME_LETTER_COUNT = 2;
const NAME_WORD = /[^\s.]+\.?/g;
const TITLE =
  /^(adv|dr|er|kum|kumari|miss|mrs?|ms|prof|sh?ri|sh?rimati|smt|कुमारी|श्रीमती|सुश्री|ಕುಮಾರಿ|ಶ್ರೀಮತಿ)\.?$/i;
// Two capitals, no vowel, or a final dot: "AK", "ksr", "ಎಸ್.".
const INITIALS = /^([A-Z]{2}|[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]+|.+\.)$/;

function countLetters(text) {
  return text.match(LETTER)?.length ?? 0;
}

function isNameWord(word) {
  return countLetters(word) >= MIN_FIRST_NAME_LETTER_COUNT && !INITIALS.test(word);
}

/**
 * Returns the first word that is not a title or initials: "Dr K. S. Lakshmi" → "Lakshmi". The
 * server's get_first_name has the same rule. Both are tested against first_names.json.
 */
export function getFirstName(name) {
  const words = (name.match(NAME_WORD) ?? []).filter((word) => !TITLE.test(word));
  if (words.length === 0) {
    return name;
  }
  return words.find(isNameWord) ?? words[0].replace(/\.$/, '');
}

/** Returns `text` with normalized spaces, or null when it has no letter or an invalid length. */
export function parseName(text) {
  const name = text.trim().replace(/\s+/g, ' ');
  const characterCount = Array.from(name).length;
  const hasValidLength = characterCount >= NAME_LENGTH.min && characterCount <= NAME_LENGTH.max;
  return hasValidLength && countLetters(name) > 0 ? name : null;
}
