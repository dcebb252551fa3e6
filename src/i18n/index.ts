import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Components call `useTranslation()`; code outside React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: {...en}}},
  initAsync: false,
  // Nothing here is HTML, so escaping would show names with entities in them.
  interpolation: {escapeValue: false},
});
