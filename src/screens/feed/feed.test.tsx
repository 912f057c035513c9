import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  failWith,
  gone,
  holdReplies,
  launchAs,
  list,
  openSettings,
  openTab,
  pause,
  relaunch,
  returnToApp,
  see,
  setOnline,
  tap,
  type,
} from '../../../testing/app/phone';

const COMMENT = 'Your comment';

async function atPost(...others) {
  const team = await backend.team('Asha Rao', 'Ravi Kumar', ...others);
  const post = await team.ravi.post('We shipped');
  launchAs(team.asha);
  await openTab('Feed');
  await tap('Comment');
  await see('No comments yet');
  return { ...team, post };
}

const typed = () => screen.getByLabelText(COMMENT).props.value;
const mentionsOf = async person =>
  (await person.all('/notifications')).filter(({ type }) => type === 'mention');

test('acceptance check 10: a colleague who is picked after "@" gets a mention, which opens that comment', async () => {
  const namesake = mailbox => ({ name: 'Mira Sen', mailbox });
  const { ravi, sales, legal, post } = await atPost(namesake('sales'), namesake('legal'));
  for (const text of ['🎉@', '🎉@m', '🎉@mi']) await type(COMMENT, text);
  await button(/^Mira Sen, sales@/);
  await tap(/^Mira Sen, legal@/);
  expect([typed(), device.count('GET /colleagues')]).toEqual(['🎉@Mira Sen ', 1]);
  await type(COMMENT, `${typed()}look`);
  await tap('Send');
  const [marked] = await see('@Mira Sen');
  expect(marked).toHaveStyle({ fontWeight: '700' });
  expect(typed()).toBe('');
  expect([await mentionsOf(legal), await mentionsOf(sales)]).toMatchObject([
    [{ title: 'Asha Rao mentioned you in a comment.' }],
    [],
  ]);

  for (let n = 0; n < 25; n++) await ravi.comment(post, `Later ${n}`);
  screen.unmount();
  device.reset();
  launchAs(legal);
  await tap('Notifications, 1 unread');
  await tap(/^Asha Rao mentioned you/);
  await see('🎉@Mira Sen look');
});

test('a mention whose text is deleted notifies nobody, and an email address suggests nobody', async () => {
  const { mira } = await atPost('Mira Sen');
  await type(COMMENT, 'Ask @mi');
  await tap(/^Mira Sen/);
  await type(COMMENT, 'Ask ');
  device.requests = [];
  for (const text of ['Ask mira@', 'Ask mira@m', 'Ask mira@acme.example']) {
    await type(COMMENT, text);
    await pause(300);
  }
  expect(device.count('GET /colleagues')).toBe(0);
  await tap('Send');
  await see('Ask mira@acme.example');
  expect(await mentionsOf(mira)).toEqual([]);
});

test('a comment for a post that was just deleted is not lost', async () => {
  const { ravi, post } = await atPost();
  await type(COMMENT, 'A long and careful reply');
  await ravi.do('DELETE', `/posts/${post.id}`);
  await tap('Send');
  await see('Your comment was not sent.');
  await tap('Copy');
  await waitFor(() => expect(device.clipboard).toBe('A long and careful reply'));
  expect(await ravi.all('/notifications')).toEqual([]);
  await tap('Back');
  await see('No posts yet');
});

test('a like shows at once on every screen, ends as it was last tapped, and outlasts an older read', async () => {
  const { ravi, post } = await atPost();
  const reads = holdReplies(/^GET \/posts/);
  returnToApp();
  await waitFor(() => expect(reads.held).toBe(2));
  const likes = holdReplies(/like$/);
  for (const label of ['Like', 'Liked · 1', 'Like']) await tap(label);
  await button('Liked · 1');
  likes.release();
  await pause(300);
  reads.release();
  await pause(300);
  expect(screen.getByRole('button', { name: 'Liked · 1' })).toBeOnTheScreen();
  await tap('Back');
  await button('Liked · 1');
  expect((await ravi.get(`/posts/${post.id}`)).likeCount).toBe(1);
});

test('a like that is refused rolls back, and offline none is shown', async () => {
  await atPost();
  device.intercept = request =>
    request.endsWith('like') ? failWith(429, 'rate_limited') : undefined;
  await tap('Like');
  await see('Your like was not saved.');
  setOnline(false);
  await tap('Like');
  await waitFor(() => expect(screen.getByTestId('toast')).toHaveTextContent("You're offline."));
  expect(screen.queryByText(/^Liked/)).toBeNull();
});

test('new posts wait behind a button while the reader is down the feed, and the feed opens offline', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  await ravi.post('Older');
  device.launchUrl = 'perks://feed';
  launchAs(asha);
  await see('Older');
  const scroll = y =>
    fireEvent.scroll(list(), {
      nativeEvent: {
        contentOffset: { y },
        layoutMeasurement: { height: 800, width: 400 },
        contentSize: { height: 3000, width: 400 },
      },
    });
  scroll(300);
  await ravi.post('Newer');
  returnToApp();
  await button('1 new post');
  expect(list().props.data).toMatchObject([{ text: 'Older' }]);
  scroll(0);
  await see('Newer');

  await waitFor(() => expect(device.plainText()).toContain('Newer'));
  device.isOnline = false;
  relaunch();
  await see('Newer');
});

test('an author deletes their own comment, and reports and blocks a colleague, which Settings undoes', async () => {
  const { domain, asha, post } = await atPost();
  await asha.comment(post, 'Oops');
  returnToApp();
  await tap('Delete your comment');
  await tap('Delete');
  await gone('Oops');

  await tap('Report or block: Ravi Kumar’s post');
  await tap('Report');
  await tap('Spam or a scam');
  await see('Reported. Thank you.');
  expect(await (await backend.admin(domain)).all('/admin/reports')).toMatchObject([
    { reason: 'spam', targetId: post.id },
  ]);

  await tap('Report or block: Ravi Kumar’s post');
  await tap('Block Ravi Kumar');
  await tap('Block');
  await see('No posts yet');
  await openSettings();
  await tap('Blocked people');
  await tap('Ravi Kumar, Unblock');
  await see('Nobody is blocked');
});

test('an admin reads the feed, and is told why in place of its controls', async () => {
  const { asha, ravi } = await backend.team('Asha', 'Ravi');
  await ravi.post('We shipped');
  await backend.load('people', [{ email: asha.user.email, name: 'Asha', role: 'admin' }]);
  device.launchUrl = 'perks://feed';
  launchAs({ ...asha, user: await asha.get('/me') });
  await see('We shipped');
  await see('Admins only read in the app.');
  expect(screen.queryByRole('button', { name: /^Like|^Share|^Report/ })).toBeNull();
});
