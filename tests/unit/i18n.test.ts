import { i18n } from '../../src/i18n';

test.each(['{{count}}', '$t(appName)', '$& $1', '<b>A & B</b>'])(
  'the user text %s stays text',
  (title) => {
    expect(i18n.t('common.deleted', { title })).toBe(`Deleted “${title}”`);
  },
);

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.replaceProperty(global, 'Intl', { NumberFormat: Intl.NumberFormat });
  jest.isolateModules(() => {
    const { t } = jest.requireActual('../../src/i18n').i18n;
    expect([0, 1, 2].map((count) => t('counts.day', { count }))).toEqual([
      '0 days',
      '1 day',
      '2 days',
    ]);
  });
  jest.restoreAllMocks();
});
