import {applyLanguage, i18n, NAMESPACES, resources} from './index';

/** Lists each key with its interpolation variables, as in `a.b {{count}}`. */
const listSignatures = (node, path = '') =>
  typeof node === 'string'
    ? [[path, ...[...new Set(node.match(/{{.+?}}/g))].sort()].join(' ')]
    : Object.entries(node)
        .flatMap(([key, child]) => listSignatures(child, `${path}.${key}`))
        .sort();

afterEach(() => {
  jest.restoreAllMocks();
  applyLanguage(['en']);
});

test.each(NAMESPACES)(
  'namespace %s has the same keys and variables in both languages',
  namespace => {
    expect(listSignatures(resources.es[namespace])).toEqual(
      listSignatures(resources.en[namespace]),
    );
  },
);

test('selects the first supported language', () => {
  applyLanguage(['fr-FR', 'es-MX', 'en-US']);

  expect(i18n.t('actions.cancel')).toBe('Cancelar');
});

test('falls back to English when no language is supported', () => {
  applyLanguage(['ja-JP']);

  expect(i18n.t('actions.cancel')).toBe('Cancel');
});

test('selects plural forms without Intl.PluralRules', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  i18n.services.pluralResolver.clearCache();

  const texts = [1, 2].map(count => i18n.t('list.hiddenRecords', {count}));

  expect(texts).toEqual([
    '1 older record is hidden on this plan.',
    '2 older records are hidden on this plan.',
  ]);
});
