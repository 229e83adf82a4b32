verifyDepsBeforeRun: install
nodeLinker: hoisted
ignoredBuiltDependencies:
  - esbuild
