const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Runs a module when it is first used instead of at launch, which shortens a cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is compiled into the bundle, so a cached file must not carry an earlier one.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
