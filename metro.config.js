const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite');
config.resolver.blockList.push(/[\\/](\.venv|artifacts)[\\/]/);

module.exports = config;
