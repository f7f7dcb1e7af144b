import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';

const i18n = createInstance({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  // Strings go into <Text>, not HTML, so escaping would show entities to the user.
  interpolation: { escapeValue: false }
});

i18n.use(initReactI18next).init();

export default i18n;
