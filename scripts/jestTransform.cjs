// Babel takes most of the time of a first Jest run, and both presets load the same files. A file
// comes out the same for iOS and Android unless it reads EXPO_OS, so it is transformed once.
const babelJest = require('babel-jest');

const transformed = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, options) => {
      if (source.includes('EXPO_OS')) return babel.process(source, path, options);
      const key = path + source;
      if (!transformed.has(key)) transformed.set(key, babel.process(source, path, options));
      return transformed.get(key);
    },
  };
};
