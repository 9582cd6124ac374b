// Makes an imported font its file URI. The preset's transformer gives every asset the same ID.
const { pathToFileURL } = require('node:url');

module.exports = {
  process: (_source, fontPath) => ({
    code: `module.exports = ${JSON.stringify(pathToFileURL(fontPath).href)};`,
  }),
};
