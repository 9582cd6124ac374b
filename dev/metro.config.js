// Bundles the dev entry point together with the sources in the repository root.
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Metro calls this on every reload, and Node has it only from version 22.
Promise.withResolvers ??= function createResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
