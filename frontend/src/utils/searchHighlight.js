/**
 * Splits `label` into segments, and marks each start of a word that equals a word of `searchText`.
 *
 * @returns {{text: string, isMatch: boolean}[]}
 */
export function splitByMatches(label, searchText) {
  const searchWords = searchText.toLowerCase().match(/[^\s(),/-]+/g) ?? [];
  return label
    .split(/([\s(),/-]+)/)
    .flatMap((word) => {
      const matchingWords = searchWords.filter((prefix) => word.toLowerCase().startsWith(prefix));
      const matchLength = Math.max(0, ...matchingWords.map((prefix) => prefix.length));
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}
