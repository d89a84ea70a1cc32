const { withAppBuildGradle } = require("expo/config-plugins");

// Read when Gradle runs, so that no secret is written into the generated project.
// Without a keystore the build is left unsigned, rather than signed with the public debug key.
const SIGNING = `
def homewardKeystore = System.getenv('HOMEWARD_KEYSTORE')
android.buildTypes.release.signingConfig = !homewardKeystore ? null : android.signingConfigs.create('homeward') {
    storeFile = file(homewardKeystore)
    storePassword = System.getenv('HOMEWARD_KEYSTORE_PASSWORD')
    keyAlias = System.getenv('HOMEWARD_KEY_ALIAS') ?: 'homeward'
    keyPassword = System.getenv('HOMEWARD_KEYSTORE_PASSWORD')
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes("HOMEWARD_KEYSTORE")) gradle.modResults.contents += SIGNING;
    return gradle;
  });
