const { transformSync } = require('esbuild');

/** Converts plain ES modules to CommonJS in a fraction of Babel's time. */
module.exports = { process: (source) => transformSync(source, { format: 'cjs' }) };
