// Loaded into a server under test, so that the test can move its clock and fill its disk.
const fs = require('node:fs');

const Real = Date;
let shiftMs = 0;
let isDiskFull = false;

const { writeSync } = fs;
fs.writeSync = (fd, ...rest) => {
  if (isDiskFull && fs.fstatSync(fd).isFile())
    throw Object.assign(new Error('Full'), { code: 'ENOSPC' });
  return writeSync(fd, ...rest);
};

const ORDERS = {
  fillDisk: () => (isDiskFull = true),
  moveClock(ms) {
    globalThis.Date = new Proxy(Real, {
      construct: (_, args) =>
        args.length > 0 ? new Real(...args) : new Real(Real.now() + shiftMs),
      get: (_, name) => (name === 'now' ? () => Real.now() + shiftMs : Real[name]),
    });
    shiftMs += ms;
  },
};

process.on('message', ([order, value]) => {
  ORDERS[order](value);
  process.send('done');
});
process.channel?.unref();
