const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These variables are inlined into cached transforms, so a changed value must invalidate the cache.
const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(publicVariables.sort());

module.exports = config;
