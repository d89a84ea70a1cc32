packages:
  - desktop
  - mobile
  - packages/*
onlyBuiltDependencies:
  - better-sqlite3
ignoredBuiltDependencies:
  - "@parcel/watcher"
  - esbuild
  - exifreader
  - sharp
# Lets the root's scripts and tests import the packages. As dependencies of the root they would break npm,
# which reads its package.json to install from git.
publicHoistPattern:
  - "@homeward/*"
