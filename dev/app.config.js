const { getConfig } = require('expo/config');
const path = require('node:path');

// Native projects are generated from the root config, so its icons, whose paths are relative to the root, are left out.
const { _internal, icon, ...releaseConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true }).exp;

module.exports = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  android: { package: releaseConfig.android.package },
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  experiments: { reactCompiler: true },
};
