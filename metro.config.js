const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { requireHttps, serverUrl } = require('./serverAddress');

// Metro's progress display needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Babel writes the address into the code, so a cached transform is good for one address only.
  cacheVersion: serverUrl,
  transformer: {
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev) requireHttps();
      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
});
