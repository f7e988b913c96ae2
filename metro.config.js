const { getDefaultConfig } = require('@react-native/metro-config');
const { buildDecoderPage } = require('./scripts/buildDecoderPage');

// Xcode and Gradle both load this file, so every build embeds the current decoder.
buildDecoderPage();

module.exports = getDefaultConfig(__dirname);
