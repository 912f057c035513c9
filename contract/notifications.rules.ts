/** These words are stored. */
export const NOTIFICATION_TYPES = [
  'transaction',
  'deal',
  'nearby',
  'dining',
  'reward',
  'news',
  'mention',
  'comment',
  'ad_interest',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** All that still reaches someone who has left their company. */
export const LEAVER_TYPE = 'transaction' satisfies NotificationType;

export const INBOX_DAYS = 90;

export const togglesOf = (muted: readonly NotificationType[]) =>
  Object.fromEntries(NOTIFICATION_TYPES.map(type => [type, !muted.includes(type)])) as Record<
    NotificationType,
    boolean
  >;
