const { transformSync } = require('esbuild');

/** A Jest transformer that is faster than Babel, and does not hoist `jest.mock` calls. */
module.exports = {
  process: (source, path) =>
    transformSync(source, { sourcefile: path, loader: 'ts', format: 'cjs', sourcemap: 'both' }),
};
