// The app's settings, read when its JavaScript is bundled.
const { name, version } = require('./package.json');

const serverUrl = (process.env.PERKS_URL || 'http://localhost:3000').replace(/\/+$/, '');
const sentryDsn = process.env.SENTRY_DSN ?? '';

if (sentryDsn && !/^https?:\/\/\w+@[^/]+\/.*\d$/.test(sentryDsn)) {
  throw new Error('SENTRY_DSN must be an address like https://key@sentry.example.com/1');
}

function requireHttps() {
  if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
    throw new Error(
      `A release build needs an https server. Set PERKS_URL, such as PERKS_URL=https://perks.example.com (it is now ${serverUrl}).`,
    );
  }
}

/** What the bundler writes in place of each name. */
const constants = {
  __SERVER_URL__: serverUrl,
  __SENTRY_DSN__: sentryDsn,
  __RELEASE__: `${name}@${version}`,
};

module.exports = { constants, requireHttps };
