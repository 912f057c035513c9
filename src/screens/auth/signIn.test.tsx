import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  backend,
  device,
  gone,
  launch,
  moveClock,
  openSettings,
  pause,
  relaunch,
  see,
  setOnline,
  signIn,
  tabs,
  tap,
  type,
} from '../../../testing/app/phone';

async function askForCode(email) {
  await type('Work email', email);
  await tap('Send code');
}

test('acceptance check 1: an unenrolled domain is told so, and is not signed in', async () => {
  launch();
  await askForCode('asha@unenrolled.example');
  await see('Your company is not enrolled.');
  expect(tabs()).toEqual([]);
  expect(device.keychain.size).toBe(0);
  expect(device.announced).toContain('Your company is not enrolled.');
});

test('the mailed code opens Home, and the user is still signed in after a restart', async () => {
  launch();
  await signIn(await backend.newEmail());
  await see('No offers yet');
  relaunch();
  await see('Your perks');
  expect(tabs()).toEqual(['Home', 'Cashback', 'Rewards', 'Feed', 'More']);
});

test('a pasted code keeps its leading zero and loses its spaces, and a wrong one says so', async () => {
  launch();
  const email = await backend.newEmail();
  await askForCode(` ${email.toUpperCase()}`);
  const field = await screen.findByLabelText('6-digit code');
  const wrong = backend.mailbox.codeFor(email) === '012345' ? '054 321' : '012 345';
  await type('6-digit code', ` ${wrong}\n`);
  await see('That code is not right. Check it and try again.');
  expect(field).toHaveDisplayValue(wrong.replace(' ', ''));
  expect(field).toHaveProp('autoComplete', 'one-time-code');

  await type('6-digit code', `Your sign-in code: ${backend.mailbox.codeFor(email)}`);
  await see('Your perks');
});

test("a malformed address is not sent, and the server's 422 shows on the field", async () => {
  launch();
  await askForCode('asha');
  await see(/^Check this address/);
  expect(device.requests).toEqual([]);

  await type('Work email', `nobody@${await backend.company()}`);
  expect(screen.queryByText(/^Check this address/)).toBeNull();
  await tap('Send code');
  await see(/^Check this address/);
  expect(device.requests).toEqual(['POST /auth/start']);
});

test('asking twice within a minute leads on to the code that was already sent', async () => {
  const email = await backend.newEmail();
  await backend.start(email);
  launch();
  await askForCode(email);
  await see(/^New code available in/);
  moveClock(61_000);
  await tap('Send a new code');
  await see(/^New code available in/);
  expect(screen.queryByText('A new code is on its way.')).toBeNull();
  await type('6-digit code', backend.mailbox.codeFor(email));
  await see('Your perks');
  expect(backend.mailbox.to(email)).toHaveLength(1);
});

test('offline, the form keeps what was typed and sends nothing', async () => {
  launch();
  await see('Send code');
  setOnline(false);
  await askForCode('asha@acme.example');
  expect(await screen.findByTestId('toast')).toHaveTextContent("You're offline.");
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('asha@acme.example');
  expect(device.requests).toEqual([]);
});

test('asking again within a minute of signing in shows the wait, in seconds', async () => {
  const email = await backend.newEmail();
  launch();
  await signIn(email);
  await openSettings();
  await tap('Sign out');
  await askForCode(email);
  await see(/^You asked for a code less than a minute ago. Ask again in [1-5]\d s\.$/);
  expect(screen.queryByText(/^We sent a code/)).toBeNull();
  moveClock(61_000);
  await gone(/^You asked for a code/);
});

test('a restart on the Code screen stays there, until the user goes back or the code runs out', async () => {
  const email = await backend.newEmail();
  const reachCode = async () => {
    await askForCode(email);
    await screen.findByLabelText('6-digit code');
    await pause(50);
  };
  const expectEmailAfterRestart = async () => {
    relaunch();
    await pause(300);
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('');
  };
  launch();
  await reachCode();
  relaunch();
  await see(new RegExp(`^We sent a code to ${email}`));
  await tap('Back');
  expect(await screen.findByLabelText('Work email')).toHaveDisplayValue(email);
  await expectEmailAfterRestart();

  await reachCode();
  moveClock(11 * 60_000);
  await expectEmailAfterRestart();
  await reachCode();
  relaunch();
  await type('6-digit code', backend.mailbox.codeFor(email));
  await see('Your perks');
});

test.each([
  ['ios', 'one-time-code', 'button'],
  ['android', 'email-otp', 'tab'],
])('on %s the code field asks for %s, and a tab has the role %s', async (os, hint, role) => {
  jest.replaceProperty(Platform, 'OS', os);
  const email = await backend.newEmail();
  launch();
  await askForCode(email);
  expect(await screen.findByLabelText('6-digit code')).toHaveProp('autoComplete', hint);
  await type('6-digit code', backend.mailbox.codeFor(email));
  expect(await screen.findByRole(role, { name: 'Home', selected: true })).toBeOnTheScreen();
});

test("after someone else's wrong codes, the owner is sent a long one and gets in", async () => {
  const email = await backend.newEmail();
  launch();
  await askForCode(email);
  await screen.findByLabelText('6-digit code');
  const code = backend.mailbox.codeFor(email);
  for (let i = 0; i < 10; i++) await backend.verify(email, code === '000000' ? '000001' : '000000');
  await type('6-digit code', code);
  await see('This code is longer than usual.');
  await type('16-digit code', backend.mailbox.codeFor(email));
  await see('Your perks');
});

test('a tag, a curly quote and Devanagari digits are read as meant, and the screen says where the code went', async () => {
  const domain = await backend.company();
  launch();
  await askForCode(`d’souza+2@${domain}\u200b`);
  await see(new RegExp(`^We sent a code to d'souza@${domain}`));
  await type(
    '6-digit code',
    backend.mailbox.codeFor(`d'souza@${domain}`).replace(/\d/g, digit => '०१२३४५६७८९'[digit]),
  );
  await see('Your perks');
});
