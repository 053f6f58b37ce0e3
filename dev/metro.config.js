const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT_DIRECTORIES = [
  'app',
  'assets',
  'components',
  'constants',
  'domain',
  'hooks',
  'i18n',
  'node_modules',
  'services',
  'store',
  'utils',
];

const config = getDefaultConfig(__dirname);
config.watchFolders = ROOT_DIRECTORIES.map((name) => path.join(__dirname, '..', name));

module.exports = config;
