import { createInstance } from 'i18next';
import { nl } from './nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof nl };
  }
}

/** Components use `useTranslation()`; code without React calls `i18n.t`. */
export const i18n = createInstance();

void i18n.init({
  lng: 'nl',
  resources: { nl: { translation: nl } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: { escapeValue: false },
});
