// Removes what Node has and Hermes lacks, so that code which depends on it fails here too.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete globalThis.crypto;
