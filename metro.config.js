const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// pdf-lib's old tslib exports a module wrapper that has no default export under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'tslib' ? { ...context, unstable_enablePackageExports: false } : context,
    name,
    platform,
  );

module.exports = config;
