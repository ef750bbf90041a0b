// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_TEXT } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_TEXT };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_TEXT } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
