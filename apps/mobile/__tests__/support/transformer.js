const { createTransformer } = require('babel-jest').default;

// Outside a release build, Babel's output differs between iOS and Android only where a file reads EXPO_OS. Any other
// file is transformed once for both presets, which halves the cost of a run on a cold cache.
const transformed = new Map();

exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    ...babel,
    process(source, file, context) {
      if (source.includes('EXPO_OS')) return babel.process(source, file, context);
      const key = `${file}\0${context.instrument}\0${source}`;
      if (!transformed.has(key)) transformed.set(key, babel.process(source, file, context));
      return transformed.get(key);
    },
  };
};
