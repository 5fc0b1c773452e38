const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without "module", @hookform/resolvers resolves to CommonJS and adds a second copy of react-hook-form to the bundle.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
module.exports = config;
