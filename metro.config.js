const { hash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');
const lock = require('./package-lock.json');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.transformer.babelTransformerPath = require.resolve('./scripts/metro-transformer');
// Library code is compiled into shaken files, and the backend's address into the entry. Neither may go stale.
config.cacheVersion = hash('sha1', JSON.stringify([lock, process.env.EXPO_PUBLIC_API_URL]));

module.exports = config;
