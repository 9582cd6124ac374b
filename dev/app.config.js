// The dev entry point's configuration. Native settings come from the root one, at prebuild.
const { name, slug, version, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};
