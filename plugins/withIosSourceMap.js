const { withXcodeProject } = require('expo/config-plugins');

/**
 * Without a source map, Hermes keeps about 1 MB of debug information in the bundle. Android release
 * builds write one by default; on iOS React Native does so only when SOURCEMAP_FILE is set.
 */
module.exports = function withIosSourceMap(appConfig) {
  return withXcodeProject(appConfig, (config) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    config.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return config;
  });
};
