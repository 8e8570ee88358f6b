const createCacheKey = require('@jest/create-cache-key-function').default;

/** Compiles a .po file as Lingui's Metro and Vite plugins do. They are asynchronous, and Jest's `require` is not. */
module.exports = {
  process(source) {
    const { createCompiledCatalog } = require('@lingui/cli/api');
    const { format } = require('../lingui.config');
    const messages = Object.entries(format.parse(source)).map(
      ([id, { message, translation }]) => [id, translation || message],
    );
    const catalog = createCompiledCatalog('', Object.fromEntries(messages), {
      namespace: 'cjs',
    });
    return { code: catalog.source };
  },
  getCacheKey: createCacheKey([__filename]),
};
