const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Shared with dev/app, so that modules are evaluated in the same order there. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);

  // A module is evaluated at its first use, so that start-up runs only what the first screen needs. Screens and
  // components keep eager imports: preloading a screen then registers all of its styles before it is opened.
  const eagerFiles = ['screens', 'components'].flatMap((directory) =>
    readdirSync(path.join(__dirname, directory), { recursive: true }).map((file) =>
      path.join(__dirname, directory, file),
    ),
  );
  const inlineRequires = { blockList: Object.fromEntries(eagerFiles.map((file) => [file, true])) };
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires },
  });

  // These variables are inlined into cached transforms, so a changed value must invalidate the cache.
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  // So is a DOM component's absolute path, and all checkouts on a machine share the cache.
  config.cacheVersion = JSON.stringify([projectDirectory, publicVariables.sort()]);

  return config;
};
