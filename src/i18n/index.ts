import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './locales/en-GB/auth.json';
import billing from './locales/en-GB/billing.json';
import common from './locales/en-GB/common.json';
import directions from './locales/en-GB/directions.json';
import drive from './locales/en-GB/drive.json';
import errors from './locales/en-GB/errors.json';
import exposure from './locales/en-GB/exposure.json';
import history from './locales/en-GB/history.json';
import home from './locales/en-GB/home.json';
import legal from './locales/en-GB/legal.json';
import onboarding from './locales/en-GB/onboarding.json';
import places from './locales/en-GB/places.json';
import routePreview from './locales/en-GB/routePreview.json';
import search from './locales/en-GB/search.json';
import settings from './locales/en-GB/settings.json';
import summary from './locales/en-GB/summary.json';

const translation = {
  auth,
  billing,
  common,
  directions,
  drive,
  errors,
  exposure,
  history,
  home,
  legal,
  onboarding,
  places,
  routePreview,
  search,
  settings,
  summary,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-GB',
  resources: { 'en-GB': { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
