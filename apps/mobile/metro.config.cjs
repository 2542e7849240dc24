const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The weights of the camera models.
config.resolver.assetExts.push('bin');

module.exports = config;
