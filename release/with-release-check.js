const { withDangerousMod } = require('expo/config-plugins');
const { execSync } = require('node:child_process');

function runReleaseCheck(config) {
  execSync('npm run --silent check:release', { cwd: config.modRequest.projectRoot, stdio: 'pipe' });
  return config;
}

/**
 * Fails `expo prebuild`, the first step of every store build, until `npm run check:release` passes.
 * Dangerous mods run only then, so `expo export` and `expo config` need no release settings.
 */
module.exports = function withReleaseCheck(config) {
  return withDangerousMod(withDangerousMod(config, ['ios', runReleaseCheck]), ['android', runReleaseCheck]);
};
