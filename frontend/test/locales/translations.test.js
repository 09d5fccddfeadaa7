import { listKeys, listTexts } from '../support/locales';

const PLACEHOLDER_PATTERN = /{{\w+}}|<\/?\w+>/g;

function listPlaceholders(language) {
  return listTexts(language).flatMap(([key, text]) =>
    (text.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
}

describe.each(['hi', 'kn'])('the %s texts', (language) => {
  it('have the same keys as the English texts', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  it('have the same placeholders and tags as the English texts', () => {
    expect(new Set(listPlaceholders(language))).toEqual(new Set(listPlaceholders('en')));
  });

  it('contain no empty text', () => {
    expect(listTexts(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
