const resolveAsMetro = require("@react-native/jest-preset/jest/resolver");

/** Worklets need a second JavaScript runtime, so they take their plain twins. */
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes("worklets");
  const extensions = options.extensions?.filter(
    (extension) => !isWorklets || !extension.includes("native"),
  );
  return resolveAsMetro(request, { ...options, extensions });
};
