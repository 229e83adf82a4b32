const { execFileSync } = require("node:child_process");

/** Generates what Metro's configuration would. */
module.exports = () => {
  for (const script of ["tools/page/main.ts", "tools/licences/main.ts"])
    execFileSync(process.execPath, ["--import", "tsx", script]);
};
