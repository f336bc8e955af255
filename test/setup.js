// Hermes has no Intl.PluralRules, so a missing polyfill must fail here too.
delete Intl.PluralRules;
