const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const escaped = (folder) => path.join(__dirname, folder, path.sep).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['dist', 'server'].map((folder) => new RegExp(`^${escaped(folder)}`)),
];

// A module runs when it is first used, so start-up pays only for the welcome screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
