packages:
  - apps/*
  - packages/*
  - e2e
  - bench
  - scripts

# Metro and Jest expect a flat node_modules.
nodeLinker: hoisted

overrides:
  react: 19.2.3
  react-dom: 19.2.3

# Each of these ships its binary in a package, so its install script has nothing to do.
ignoredBuiltDependencies:
  - esbuild
  - sharp
  - unrs-resolver
