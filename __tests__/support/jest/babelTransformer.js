const babelJest = require('babel-jest');

/**
 * babel-jest without Jest's config in its cache key, so that the unit and acceptance runs compile
 * React Native once between them. The key still covers the source and the Babel config.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
