const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { constants, requireHttps } = require('./appSettings');

// Metro's progress display needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const defaults = getDefaultConfig(__dirname);

const config = mergeConfig(defaults, {
  // Babel writes the settings into the code, so a cached transform is good for these only.
  cacheVersion: JSON.stringify(constants),
  transformer: {
    getTransformOptions(entries, options, ...rest) {
      if (!options.dev) requireHttps();
      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
