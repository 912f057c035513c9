import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  button,
  launchAs,
  list,
  openTab,
  pause,
  see,
  type,
} from '../../../testing/app/phone';
import * as texts from '../../components/Text';

const POSTS = 500;
const first = name => screen.getAllByRole('button', { name })[0];

test(`with ${POSTS} posts loaded, a like or a typed character draws no other post again`, async () => {
  const authors = Array.from({ length: 25 }, (_, n) => `Author${n} Rao`);
  const { asha, ...others } = await backend.team('Asha Rao', ...authors);
  const writers = Object.values(others).filter(person => person.post);
  for (let n = 0; n < POSTS; n += writers.length)
    await Promise.all(writers.map((writer, at) => writer.post(`Post ${n + at}`)));

  const drawn = jest.spyOn(texts, 'Text');
  async function drawnBy(action) {
    await pause(300);
    drawn.mockClear();
    await action();
    await pause(300);
    return drawn.mock.calls.map(([{ children }]) => String(children));
  }
  const ofPosts = all => all.filter(text => /^(Post \d|Author|Like$)/.test(text));

  launchAs(asha);
  await openTab('Feed');
  await see(/^Post \d/);
  await waitFor(
    () => {
      fireEvent(list(), 'endReached');
      expect(list().props.data).toHaveLength(POSTS);
    },
    { timeout: 60_000, interval: 20 },
  );

  const byLike = await drawnBy(async () => {
    fireEvent.press(first('Like'));
    await button('Liked · 1');
  });
  expect(byLike).toContain('Liked · 1');
  expect(new Set(byLike.filter(text => /^Post \d/.test(text))).size).toBeLessThanOrEqual(1);
  expect(byLike).not.toContain('Like');

  fireEvent.press(first('Comment'));
  await see('No comments yet');
  await type('Your comment', 'W');
  expect(ofPosts(await drawnBy(() => type('Your comment', 'We')))).toEqual([]);
}, 120_000);
