// The phone app's one setting: PERKS_URL, read when its JavaScript is bundled.
const serverUrl = (process.env.PERKS_URL || 'http://localhost:3000').replace(/\/+$/, '');

function requireHttps() {
  if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
    throw new Error(
      `A release build needs an https server. Set PERKS_URL, such as PERKS_URL=https://perks.example.com (it is now ${serverUrl}).`,
    );
  }
}

module.exports = { serverUrl, requireHttps };
