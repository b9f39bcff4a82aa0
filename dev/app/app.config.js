const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, extra, experiments } = getConfig(path.join(__dirname, '../../mobile')).exp;

// Native settings come from the development build, which is made from mobile/.
module.exports = {
  name,
  slug,
  scheme,
  extra,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../../mobile/assets/brand/logo.png' },
};
