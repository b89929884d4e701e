const { pathToFileURL } = require('node:url');

/** An asset pack's module is the URI of its file, as an asset's is in an iOS release. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(pathToFileURL(filePath))};`,
  }),
};
