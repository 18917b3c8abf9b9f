const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The preview's bundle inlines the app config, so its cache must not outlive the API's address.
config.cacheVersion += `:${process.env.API_HOST}:${process.env.API_PORT}`;

module.exports = config;
