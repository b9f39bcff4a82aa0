const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Xcode, Gradle and Expo's commands all load this file, so every phone build embeds the current model.
execFileSync(process.execPath, ['--import', 'tsx', '../tools/workers/main.ts', '--phone', 'public'], {
  cwd: __dirname,
});

const config = getDefaultConfig(__dirname);

// These variables are inlined into cached transforms, so a changed value must invalidate the cache.
const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
// So is a DOM component's absolute path, and all checkouts on a machine share the cache.
config.cacheVersion = JSON.stringify([__dirname, publicVariables.sort()]);

module.exports = config;
