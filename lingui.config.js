const { readdirSync } = require('node:fs');
const { formatter } = require('@lingui/format-po');

/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  sourceLocale: 'en-US',
  locales: readdirSync(`${__dirname}/i18n/locales`, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name),
  catalogs: [
    {
      path: '<rootDir>/i18n/locales/{locale}/messages',
      include: [
        'components',
        'hooks',
        'i18n',
        'navigation',
        'screens',
        'services',
      ].map(directory => `<rootDir>/${directory}`),
      exclude: ['**/*.test.*', '**/*.d.ts'],
    },
  ],
  // Macros emit this specifier at every directory depth, so package.json's `imports` resolves it.
  runtimeConfigModule: ['#macroRuntime', 'i18n'],
  format: formatter({ lineNumbers: false }),
};
