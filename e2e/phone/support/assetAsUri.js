const { pathToFileURL } = require("node:url");

/** expo-asset takes a URI wherever it takes a module id. */
exports.process = (_, path) => ({
  code: `module.exports = ${JSON.stringify(pathToFileURL(path))};`,
});
