import { screen } from '@testing-library/react-native';
import {
  backend,
  gone,
  launchAs,
  openTab,
  returnToApp,
  see,
  tap,
} from '../../../testing/app/phone';

test('a reward is on Home, in Work and in Rewards with its reason, until its admin removes it', async () => {
  const { domain, asha, ravi } = await backend.team('Asha', 'Ravi');
  const admin = await backend.admin(domain);
  await backend.asOperator('POST', `/admin/companies/${asha.user.company.id}/funding`, {
    points: 9000,
    reason: 'Paid',
  });
  await admin.do('POST', '/admin/announcements', {
    kind: 'news',
    title: 'Holidays',
    body: 'Ten days',
    pinned: true,
  });
  const awards = [asha, ravi].map(({ user }, at) => ({ email: user.email, points: 2500 + at }));
  const { id } = await admin.do('POST', '/admin/announcements', {
    kind: 'reward',
    title: 'Launch heroes',
    body: 'Thanks',
    awards,
  });

  launchAs(asha);
  await tap(/^Launch heroes, Reward/);
  await see('You got 2,500 points.');
  await see('Ravi');
  await tap('See your points');
  await screen.findByLabelText(/Launch heroes, .*\+2,500 points, Confirmed$/);

  await openTab('More');
  await tap(/^Work/);
  await screen.findByLabelText(/^Holidays, Company news.*Pinned$/);
  await tap(/^Launch heroes.*You are in this one$/);
  await admin.do('DELETE', `/admin/announcements/${id}`);
  returnToApp();
  await see('Not available');
  await tap('Back');
  await gone('Launch heroes');
});
