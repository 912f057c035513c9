import { expect, test } from 'vitest';
import { addressFault, publicOnly } from './publicAddress';

// The rules are tested as functions. Nothing here opens a connection or asks a name server.

test.each(['https://shop.example/feed.xml', 'https://8.8.8.8/', 'https://[2606:4700::1]/'])(
  '%s may be fetched',
  address => expect(addressFault(new URL(address), false)).toBeUndefined(),
);

// prettier-ignore
test.each([
  'localhost', 'localhost.', 'db', 'a.localhost', 'printer.local', 'metadata.google.internal', '127.1', '2130706433', '0x7f.0.0.1',
  '0.0.0.0', '10.0.0.5', '172.16.0.1', '192.168.1.1', '169.254.169.254', '100.64.0.1', '[::1]', '[::]', '[::ffff:10.0.0.5]',
  '[::10.0.0.5]', '[fd00::1]', '[fe80::1]', '[64:ff9b::10.0.0.5]', '[2002:a00:5::]',
])('%s is not public', host => expect(addressFault(new URL(`https://${host}/`), false)).toContain('public'));

test('http is for the demo, and only on loopback', () => {
  const faults = [
    ['http://shop.example', true],
    ['http://127.0.0.1', false],
    ['http://127.0.0.1', true],
  ].map(([url, isDemo]) => addressFault(new URL(url), isDemo));
  expect(faults).toEqual(['the address is not https', 'the address is not https', undefined]);
});

test('a name is refused if any of its addresses is not public', async () => {
  const outcome = found =>
    new Promise(done =>
      publicOnly(
        (_host, _options, answer) => answer(null, found),
        () => new Error('Private'),
      )('shop.example', {}, done),
    );
  expect(await outcome([{ address: '8.8.8.8' }, { address: '10.0.0.5' }])).toEqual(
    new Error('Private'),
  );
  expect(await outcome('127.0.0.1')).toEqual(new Error('Private'));
  expect(await outcome([{ address: '8.8.8.8' }])).toBeNull();
});
