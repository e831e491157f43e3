import './pluralRules';

import { createInstance } from 'i18next';

import { duplicatePeriodProcessor } from './duplicatePeriodProcessor';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

void i18n.use(duplicatePeriodProcessor).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  postProcess: duplicatePeriodProcessor.name,
  // React Native renders text, not markup. The PDF export escapes its own values.
  interpolation: { escapeValue: false },
});
