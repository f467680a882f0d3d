// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { CATALOGS as ENGLISH_CATALOGS } from './en/index.js';
import { CATALOGS as ITALIAN_CATALOGS } from './it/index.js';

/** Merges the catalogs' `messages`, and their `errors` into the one table of error codes. */
function mergeCatalogs(catalogs) {
  const messages = Object.assign({}, ...catalogs.map((catalog) => catalog.messages));
  const errors = Object.assign({}, ...catalogs.map((catalog) => catalog.errors));
  return { translation: { ...messages, errors } };
}

export function createI18n(language = 'en') {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: mergeCatalogs(ENGLISH_CATALOGS), it: mergeCatalogs(ITALIAN_CATALOGS) },
    // React Native renders text, not markup. HTML documents escape their own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
