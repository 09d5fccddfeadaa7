import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exists } from 'i18next';

import { resources } from '../../src/locales';

const SOURCE_DIRECTORY = path.join(process.cwd(), 'src');
const PLACEHOLDER_PATTERN = /{{\w+}}|<\/?\w+>/g;
const LITERAL_KEY_PATTERN = /(?:\bt\(\s*'|i18nKey=")([\w.]+)['"]/g;

/** {a: {b: 'x'}} → [['a.b', 'x']] */
function flattenTexts(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...keyPath, key]));
}

function listTexts(language) {
  return flattenTexts(resources[language].translation);
}

function listKeys(language) {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(language) {
  return listTexts(language).flatMap(([key, text]) =>
    (text.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
}

function listLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(LITERAL_KEY_PATTERN), (match) => match[1]));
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

describe('the literal keys in the source', () => {
  it('are found by the scan', () => {
    expect(listLiteralKeys()).toEqual(expect.arrayContaining(['common.retry', 'auth.code.sentTo']));
  });

  it('all have a text', () => {
    // With a count, the lookup also finds a key that has only plural forms.
    const missingKeys = listLiteralKeys().filter((key) => !exists(key, { count: 2 }));

    expect(missingKeys).toEqual([]);
  });
});
