import { resources } from '../../src/locales';

/** {a: {b: 'x'}} → [['a.b', 'x']] */
function flattenTexts(node, keyPath = []) {
  return typeof node === 'string'
    ? [[keyPath.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...keyPath, key]));
}

export function listTexts(language) {
  return flattenTexts(resources[language].translation);
}

export function listKeys(language) {
  return listTexts(language)
    .map(([key]) => key)
    .sort();
}
