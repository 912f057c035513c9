import type { Colleague } from '../../../contract/feed';
import { useDraft } from '../drafts/hooks';

const BLANK: { text: string; photos: string[]; credited: Colleague[] } = {
  text: '',
  photos: [],
  credited: [],
};

export const usePostDraft = () => useDraft('post', BLANK);
