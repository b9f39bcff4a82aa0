const { execFileSync } = require('node:child_process');
const createMetroConfig = require('./createMetroConfig');

// Xcode, Gradle and Expo's commands all load this file, so every phone build embeds the current model.
execFileSync(process.execPath, ['--import', 'tsx', '../tools/workers/main.ts', '--phone', 'public'], {
  cwd: __dirname,
});

module.exports = createMetroConfig(__dirname);
