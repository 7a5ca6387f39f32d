test('formats ordinals without a built-in Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;
  require('../../src/platform/polyfills');
  const { i18n } = require('../../src/i18n');
  const texts = [1, 2, 3, 4].map(count =>
    i18n.t('directions.display.roundabout', {
      count,
      ordinal: true,
      direction: 'left',
    }),
  );
  expect(texts).toEqual([
    '1st exit, left',
    '2nd exit, left',
    '3rd exit, left',
    '4th exit, left',
  ]);
});
