const {createHash} = require('node:crypto');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {readBuildSettings} = require('./scripts/buildSettings');

/** Large or frequently written directories that hold no app module. */
const BLOCKED_DIRECTORIES = ['.dev', 'build', 'server/target'];

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the build settings, but Metro's cache key omits them.
  cacheVersion: createHash('sha256')
    .update(
      JSON.stringify(['development', 'production'].map(readBuildSettings)),
    )
    .digest('hex'),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(
        directory =>
          new RegExp(
            `^${escapeRegExp(path.join(__dirname, directory))}($|[\\\\/])`,
          ),
      ),
    ].flat(),
  },
});
