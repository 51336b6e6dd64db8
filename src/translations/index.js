import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import es from './es';

const DEFAULT_LANGUAGE = 'en';

export const resources = {en, es};

export const NAMESPACES = Object.keys(en);

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` for a count of 1
// and `_other` for the rest, which is correct for English and Spanish only.
i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: {escapeValue: false},
});

/**
 * Switches to the first supported language, or to English.
 *
 * @param {string[]} languageTags BCP 47 tags in order of preference.
 */
export const applyLanguage = languageTags => {
  const language =
    languageTags
      .map(tag => tag.split('-')[0].toLowerCase())
      .find(code => code in resources) ?? DEFAULT_LANGUAGE;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
};
