const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// A web build has the app's version written into a library's file, which Metro would reuse after an upgrade.
config.cacheVersion = version;

const escaped = (folder) => path.join(__dirname, folder, path.sep).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...['dist', 'server'].map((folder) => new RegExp(`^${escaped(folder)}`)),
];

// A module runs when it is first used, so start-up pays only for the welcome screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Imports that bring in far more than is used: [importing folder, asks for, gets].
const LIGHTER_IMPORTS = [
  // All of date-fns, for one function.
  ['date-fns-tz', 'date-fns', 'date-fns/getDefaultOptions'],
  // A CSS parser, for a logo inside the QR code. The library's plainer variant has none.
  ['react-native-qrcode-svg', './LogoSVG', './LogoSVG/index.js'],
  // Metro would take this name for a second, JSON copy of the numbering plans.
  ['domain', 'libphonenumber-js/mobile/metadata', 'libphonenumber-js/metadata.mobile'],
];

config.resolver.resolveRequest = (context, request, platform) => {
  const lighter = LIGHTER_IMPORTS.find(
    ([library, asked]) =>
      asked === request && context.originModulePath.split(path.sep).includes(library),
  );
  return context.resolveRequest(context, lighter?.[2] ?? request, platform);
};

module.exports = config;
