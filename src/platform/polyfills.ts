// Hermes has no Intl.PluralRules. Without it, i18next writes "2th exit".
import 'intl-pluralrules';
