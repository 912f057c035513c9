import { screen } from '@testing-library/react-native';
import {
  backend,
  button,
  device,
  launchAs,
  openTab,
  returnToApp,
  see,
  tap,
  type,
} from '../../../testing/app/phone';

const TEAM = ['Vikram', { name: 'Asha', manager: 'vikram' }, { name: 'Ravi', manager: 'vikram' }];

test('acceptance check 11: Managerial insights is not there for an employee, and is for a manager', async () => {
  const { vikram, asha } = await backend.team(...TEAM);
  await asha.post();
  launchAs(asha);
  await openTab('More');
  await button('Settings');
  expect(screen.queryByText('Managerial insights')).toBeNull();

  screen.unmount();
  device.reset();
  launchAs(vikram);
  await openTab('More');
  await tap('Managerial insights');
  for (const figure of ['In your team, 2', 'Took part, 1', 'Posts, 1'])
    await screen.findByLabelText(figure);
  await screen.findByLabelText(/, 1 post, 0 comments, 0 likes$/);
});

test('a manager gives credit to someone who has had none, and loses the figures with the role', async () => {
  const { vikram } = await backend.team(...TEAM);
  device.launchUrl = 'perks://insights';
  launchAs(vikram);
  await tap(/^Ravi, .*Give credit$/);
  await type('What happened?', 'Steady hands');
  await tap('Post');
  await see('Credit to Ravi');
  await openTab('More');
  await tap('Managerial insights');
  await screen.findByLabelText(/^Asha, /);

  await backend.load('people', [{ email: vikram.user.email, name: 'Vikram', role: 'employee' }]);
  returnToApp();
  await see('This is for managers');
  expect(screen.queryByText('In your team')).toBeNull();
});
