verifyDepsBeforeRun: install
nodeLinker: hoisted
ignoredBuiltDependencies:
  - "@ast-grep/lang-kotlin"
  - "@ast-grep/lang-swift"
  - esbuild
