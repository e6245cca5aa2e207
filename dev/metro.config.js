const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro ignores edits in src/ unless it watches the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
