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
