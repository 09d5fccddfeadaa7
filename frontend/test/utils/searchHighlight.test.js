import { splitByMatches } from '../../src/utils/searchHighlight';

it('marks the start of a word in any case', () => {
  expect(splitByMatches('Cubbon Park', ' PA ')).toEqual([
    { text: 'Cubbon', isMatch: false },
    { text: ' ', isMatch: false },
    { text: 'Pa', isMatch: true },
    { text: 'rk', isMatch: false },
  ]);
});

it('marks a word in parentheses', () => {
  expect(splitByMatches('Nexus (Forum)', 'forum')).toContainEqual({ text: 'Forum', isMatch: true });
});

it.each(['lur', '.*', ''])('marks nothing for the search text "%s"', (searchText) => {
  expect(splitByMatches('Domlur', searchText)).toEqual([{ text: 'Domlur', isMatch: false }]);
});
