const fs = require('node:fs/promises');

module.exports = function deleteCompiledStyles() {
  return fs.rm(process.env.COMPILED_STYLES_DIRECTORY, { recursive: true });
};
