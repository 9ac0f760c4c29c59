// Reached through `process` so that the server's bundler leaves fonts and pictures on disk.
export const requireAsset = process.getBuiltinModule('node:module').createRequire(import.meta.url);
