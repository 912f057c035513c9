import type { NotificationType } from '../../../contract/notifications.rules';
import { plural, wording } from './define';

/** It quotes nothing, so what is deleted leaves no trace in anyone's inbox. */
const byColleague = (type: NotificationType, en: string, fr: string) =>
  wording<Record<string, never>>({
    type,
    en: (_facts, _format, actor) => `${actor} ${en}`,
    fr: (_facts, _format, actor) => `${actor} ${fr}`,
  });

interface Titled {
  title: string;
}

const justTitle = (type: NotificationType) =>
  wording<Titled>({ type, en: ({ title }) => title, fr: ({ title }) => title });

export const feed = {
  credited: byColleague(
    'reward',
    'gave you credit in a post.',
    'salue votre contribution dans une publication.',
  ),
  mentioned: byColleague(
    'mention',
    'mentioned you in a comment.',
    'vous mentionne dans un commentaire.',
  ),
  commented: byColleague('comment', 'commented on your post.', 'a commenté votre publication.'),

  companyNews: justTitle('news'),
  companyReward: justTitle('reward'),
  awarded: wording<Titled & { points: number }>({
    type: 'reward',
    en: ({ title, points }, format) =>
      `${points > 0 ? `You got ${plural(points, format, 'point')}` : 'Well done'}: ${title}`,
    fr: ({ title, points }, format) =>
      `${points > 0 ? `Vous recevez ${plural(points, format, 'point')}` : 'Bravo'}\u00a0: ${title}`,
  }),
};
