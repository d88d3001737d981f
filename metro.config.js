const { getDefaultConfig } = require('expo/metro-config');

/** Throws when a required setting is missing, or a release's API address is not HTTPS. */
function checkBuildSettings(isDebug) {
  for (const name of ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SUPPORT_EMAIL']) {
    if (!process.env[name]?.trim()) {
      throw new Error(`${name} is not set. See docs/phone-builds.md.`);
    }
  }
  const apiUrl = process.env.EXPO_PUBLIC_API_URL.trim();
  if (!isDebug && !/^https:\/\/[^/]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must use https in a release build`);
  }
}

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite');
config.resolver.blockList.push(/[\\/](\.venv|artifacts)[\\/]/);

// Metro calls this before each bundle. Unlike NODE_ENV, `dev` always follows the build type.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryPoints, options, ...rest) => {
  checkBuildSettings(options.dev);
  return getTransformOptions(entryPoints, options, ...rest);
};

// Cached modules hold the inlined settings, and Expo ignores --reset-cache when CI is set.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
);

module.exports = config;
