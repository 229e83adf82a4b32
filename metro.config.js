const { execFileSync } = require("node:child_process");
const { getDefaultConfig } = require("expo/metro-config");

// Every bundle passes through here, so none can hold a stale or missing page.
execFileSync(process.execPath, ["--import", "tsx", "tools/page/main.ts"], {
  cwd: __dirname,
  stdio: "inherit",
});

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

module.exports = config;
