// Loaded into a server under test, so that the test can move its clock: each message is a step in ms.
let shiftMs = 0;

process.on('message', ms => {
  if (shiftMs === 0) {
    const now = Date.now;
    globalThis.Date = new Proxy(Date, {
      construct: (real, args) => (args.length > 0 ? new real(...args) : new real(now() + shiftMs)),
      get: (real, name) => (name === 'now' ? () => now() + shiftMs : real[name]),
    });
  }
  shiftMs += ms;
  process.send('moved');
});
process.channel?.unref();
