// The parts of Intl that Hermes lacks. ESLint bans them, and Jest's set-up deletes them.
exports.MISSING_INTL = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

exports.MISSING_INTL_METHODS = ['formatRange', 'formatRangeToParts'];
