// Browsers implement Intl.PluralRules, so their bundle omits the polyfill.
export {};
