import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@tickover/domain';

import * as en from '@/locales/en';
import * as es from '@/locales/es';
import * as fr from '@/locales/fr';
import * as it from '@/locales/it';

const BUNDLES: Record<Language, { translation: object }> = { en, es, fr, it };
const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'services', 'stores', 'utils'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value: object | string, keyPath: string[] = []): [string, string][] {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

function getTexts(language: Language): Map<string, string> {
  return new Map(flattenEntries(BUNDLES[language].translation));
}

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX, '');
}

function listBaseKeys(language: Language): string[] {
  return [...new Set([...getTexts(language).keys()].map(removePluralSuffix))].sort();
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

function readAppSource(): string {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => /\.tsx?$/.test(fileName))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')),
  ).join('\n');
}

/** Turns each template such as `bulk.${toolName}.title` into a pattern: `${…}` matches one word. */
function listDynamicKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(/`([a-z]+\.[^`\n]*)`/g)].map(([, template]) => {
    const literalParts = template.split(/\$\{.*?\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('\\w+')}$`);
  });
}

const englishTexts = getTexts('en');

// The type checker covers the reverse: `t` accepts only the keys of the English bundle.
test('the app uses every key', () => {
  const source = readAppSource();
  const patterns = listDynamicKeyPatterns(source);

  const unusedKeys = listBaseKeys('en').filter(
    (key) => !source.includes(`'${key}'`) && !patterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  test('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has a form for each CLDR plural category', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listBaseKeys('en')
      .filter((key) => !englishTexts.has(key))
      .flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));

    const pluralKeys = [...texts.keys()].filter((key) => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the same keys as English', () => {
    expect(listBaseKeys(language)).toEqual(listBaseKeys('en'));
  });

  test('has the same placeholders as English', () => {
    const mismatches = [...getTexts(language)].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(/_many$/, '_other')) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });
});

test('French has a no-break space before double punctuation and inside guillemets', () => {
  const faults = [...getTexts('fr')].filter(([, text]) =>
    /[^\u00a0][:;?!»](\s|$)|«[^\u00a0]/.test(text),
  );

  expect(faults).toEqual([]);
});
