const { execFileSync } = require("node:child_process");

module.exports = () => {
  execFileSync(process.execPath, ["--import", "tsx", "tools/page/main.ts"]);
};
