const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a start pays only for what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The debug panel is in development builds and in `npm run build:test`. A release never even bundles it.
config.resolver.resolveRequest = (context, name, platform) => {
  const absent = name === '@/debug/DebugCard' && !context.dev && !process.env.DEBUG_PANEL;
  return context.resolveRequest(context, absent ? '@/debug/absent' : name, platform);
};

module.exports = config;
