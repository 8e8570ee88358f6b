const createCacheKey = require('@jest/create-cache-key-function').default;
const { createTransformer } = require('babel-jest');

const { canInstrument, process } = createTransformer();

// babel-jest's own key covers the project's configuration, so each project would transform every file again.
module.exports = {
  canInstrument,
  process,
  getCacheKey: createCacheKey([
    __filename,
    require.resolve('../babel.config.js'),
    require.resolve('@react-native/babel-preset/package.json'),
    require.resolve('nativewind/package.json'),
    require.resolve('react-native-worklets/package.json'),
  ]),
};
