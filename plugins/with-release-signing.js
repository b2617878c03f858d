const { readFileSync } = require('node:fs');
const path = require('node:path');

const { withAppBuildGradle } = require('expo/config-plugins');

const HEADING = '\n// Added by plugins/with-release-signing.js\n';

/**
 * Signs Android releases with the builder's own key. The template uses its public debug key, with which anyone
 * could sign an update. The script goes last, so it overrides the template whatever that says.
 */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (mod) => {
    const [template] = mod.modResults.contents.split(HEADING);
    mod.modResults.contents =
      template + HEADING + readFileSync(path.join(__dirname, 'release-signing.gradle'));
    return mod;
  });
};
