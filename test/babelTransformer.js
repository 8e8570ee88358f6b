const fs = require('node:fs');
const path = require('node:path');
const createCacheKey = require('@jest/create-cache-key-function').default;
const babelTransformer = require('babel-jest').createTransformer();

const getCacheKey = createCacheKey([
  __filename,
  require.resolve('../babel.config.js'),
  require.resolve('../lingui.config.js'),
  require.resolve('@react-native/babel-preset/package.json'),
  require.resolve('nativewind/package.json'),
  require.resolve('react-native-worklets/package.json'),
]);

/** Renames a complete file into place, because other workers read concurrently. */
function writeCacheFile(cachePath, result) {
  const temporaryPath = `${cachePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(cachePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(result));
  fs.renameSync(temporaryPath, cachePath);
}

/** Jest keeps a transform cache for each project. Babel's output is the same for all, so they share this one. */
function transformSource(sourceText, sourcePath, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    'babel',
    getCacheKey(sourceText, sourcePath, options),
  );
  if (fs.existsSync(cachePath)) {
    return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  }
  const result = babelTransformer.process(sourceText, sourcePath, options);
  writeCacheFile(cachePath, result);
  return result;
}

module.exports = { canInstrument: true, getCacheKey, process: transformSource };
