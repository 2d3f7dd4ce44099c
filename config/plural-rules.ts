// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';
