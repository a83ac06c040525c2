// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/kn.js';
import '@formatjs/intl-pluralrules/locale-data/mr.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../api/schema';
import { en } from './locales/en';
import { hi } from './locales/hi';
import { kn } from './locales/kn';
import { mr } from './locales/mr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: (keyof typeof en)[];
    resources: typeof en;
  }
}

export const resources = { en, hi, mr, kn };

/** Each language under its own name, which is never translated. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  kn: 'ಕನ್ನಡ',
};

export const languages = Object.keys(languageNames) as Language[];

/** Returns the first supported language among preferredCodes, or English. */
export function matchLanguage(preferredCodes: readonly string[]): Language {
  return (
    preferredCodes.find((code): code is Language => code in languageNames) ??
    'en'
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
