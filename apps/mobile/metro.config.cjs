const { getDefaultConfig } = require('expo/metro-config');
const { validateApiUrl } = require('./device/api-url.ts');
const { getTransformOptions } = require('./metro-transform.cjs');

// The address is inlined at bundling. A release without it would build, then crash at launch.
if (process.env.NODE_ENV === 'production') {
  validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: true });
}

const config = getDefaultConfig(__dirname);
// The weights of the camera models.
config.resolver.assetExts.push('bin');
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
