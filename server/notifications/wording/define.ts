import type { formatFor } from '../../../contract/format';
import type { NotificationType } from '../../../contract/notifications.rules';

export type Format = ReturnType<typeof formatFor>;

/** `actor` is the name of the colleague who caused it. */
type Say<Facts> = (facts: Facts, format: Format, actor: string) => string;

/** `frCA` is given where Canada differs. */
export interface Text<Facts> {
  en: Say<Facts>;
  fr: Say<Facts>;
  frCA?: Say<Facts>;
}

export interface Wording<Facts> extends Text<Facts> {
  type: NotificationType;
  /** It can wait: its push goes after others, and not at night. */
  canWait?: true;
  /** What a mail says under the title. */
  detail?: Text<Facts>;
}

/** A wording's name and the shape of its facts are a stored format. */
export const wording = <Facts extends object>(definition: Wording<Facts>) => definition;

/** French is singular below two. */
export const plural = (count: number, format: Format, word: string) =>
  `${format.number(count)} ${word}${count > 1 ? 's' : ''}`;
