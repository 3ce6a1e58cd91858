const { getConfig } = require('expo/config');
const path = require('node:path');

const { _internal, ...releaseConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true }).exp;

module.exports = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  experiments: { reactCompiler: true },
};
