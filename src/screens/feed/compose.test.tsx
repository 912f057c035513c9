import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  holdReplies,
  launchAs,
  loseReplies,
  openSettings,
  pause,
  relaunch,
  saved,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';
import { DOT } from '../../../testing/client';

const TEXT = 'What happened?';
const PHOTO = 'file:///cache/photo.jpg';

async function composing() {
  const team = await backend.team('Asha Rao', 'Ravi Kumar');
  device.files.set(PHOTO, DOT);
  device.picks.gallery = [PHOTO];
  device.launchUrl = 'perks://feed';
  launchAs(team.asha);
  await tap('Share an achievement');
  await type(TEXT, 'We shipped');
  return team;
}

test('a post with a photo from the gallery, when the camera is denied, and a colleague to credit', async () => {
  const { ravi } = await composing();
  device.answers.camera = 'blocked';
  await tap('Take a photo');
  await see('The app may not use the camera.');
  const upload = holdReplies(/photos/);
  await tap('Use the gallery');
  await see('Sending… 50%');
  expect(await button('Waiting for the photo')).toBeDisabled();
  upload.release();

  await type('Give credit to', 'rav');
  await tap(/^Ravi Kumar, ravi@[^,]+$/);
  await tap('Post');
  await see('Credit to Ravi Kumar');
  await screen.findByLabelText('Photo from Asha Rao');
  await button('Share an achievement');
  expect(await ravi.all('/notifications')).toMatchObject([
    { title: 'Asha Rao gave you credit in a post.' },
  ]);
});

test('a photo that fails is sent again by a tap, or when the connection returns, and a broken one says so', async () => {
  await composing();
  loseReplies(/photos/);
  await tap('Choose a photo');
  await see('Not sent. The server cannot be reached.');
  device.intercept = undefined;
  await tap('Send the photo again');
  await see('Ready');

  await tap('Remove the photo');
  setOnline(false);
  await tap('Choose a photo');
  await see("Not sent. You're offline.");
  setOnline(true);
  await see('Ready');

  await tap('Remove the photo');
  device.files.set(PHOTO, DOT.subarray(0, 20));
  await tap('Choose a photo');
  await see('This picture cannot be read. Choose another.');
});

test('a draft survives a lost reply and a restart, and is posted once', async () => {
  const { ravi } = await composing();
  await tap('Choose a photo');
  await see('Ready');
  loseReplies(/^POST/);
  await tap('Post');
  await see('Your draft is kept.');
  await saved('/photos/');

  device.intercept = undefined;
  relaunch();
  await tap('Finish your draft');
  expect((await screen.findByLabelText(TEXT)).props.value).toBe('We shipped');
  await tap('Post');
  await button('Share an achievement');
  expect(await ravi.all('/posts')).toMatchObject([
    { text: 'We shipped', photoUrl: expect.any(String) },
  ]);
});

test('a blank post is refused on its field, and a sign-out takes the draft off the phone', async () => {
  await composing();
  await type(TEXT, ' ');
  await tap('Post');
  await see('Write a few words.');
  await type(TEXT, 'Private thought');
  await saved('Private thought');
  await tap('Back');
  await openSettings();
  await tap('Sign out');
  await pause(500);
  await waitFor(() => expect(device.plainText()).not.toContain('Private thought'));
});
