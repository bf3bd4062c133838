const { hash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');
const lock = require('./package-lock.json');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.transformer.babelTransformerPath = require.resolve('./scripts/metro-transformer');
// A shaken file holds library code, so its cached form must not outlive an upgrade.
config.cacheVersion = hash('sha1', JSON.stringify(lock));

module.exports = config;
