const { execFileSync } = require("node:child_process");
const { getDefaultConfig } = require("expo/metro-config");

// Every bundle passes through here, so none can hold a stale or missing page
// or list of licences.
for (const script of ["tools/page/main.ts", "tools/licences/main.ts"])
  execFileSync(process.execPath, ["--import", "tsx", script], {
    cwd: __dirname,
    stdio: "inherit",
  });

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

module.exports = config;
