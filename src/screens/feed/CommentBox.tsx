import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Colleague, Comment } from '../../../contract/feed';
import { MAX_COMMENT_LENGTH, MAX_NAMED } from '../../../contract/feed.rules';
import { IconButton } from '../../components/Button';
import { Dock, DockField, DockPanel } from '../../components/Dock';
import { type FieldHandle } from '../../components/Field';
import { FailureNotice, Notice, ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { useWords } from '../../components/useWords';
import { copyRequested } from '../../redux/device/saga';
import { useDraft } from '../../redux/drafts/hooks';
import { useIsReadOnly } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import { faultsField } from '../../services/failure';
import { afterEdit, mentionAt, withMention, type Typed } from '../../utils/mentions';
import { Suggestions } from './Suggestions';

const BLANK: Typed = { text: '', mentions: [] };

const useCommentDraft = (postId: string) => useDraft(`comment ${postId}`, BLANK);

/** What was typed for a post that has gone meanwhile. */
export function UnsentComment({ postId }: { postId: string }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { text } = useCommentDraft(postId).draft;
  const copy = () => dispatch(copyRequested({ text, toast: 'comment.copied' }));
  return (
    text !== '' && (
      <Notice
        tone="waiting"
        icon="message-circle"
        text={t('comment.unsent')}
        hint={text}
        action={{ label: t('common.copy'), onPress: copy }}
      />
    )
  );
}

export function CommentBox({
  postId,
  onSent,
}: {
  postId: string;
  onSent: (comment: Comment) => void;
}) {
  const { t } = useWords();
  const { draft, change, sending } = useCommentDraft(postId);
  const { send, isBusy, failure, dismiss } = useWrite('POST /posts/:id/comments');
  const field = useRef<FieldHandle>(null);
  const [place, setCaret] = useState(Infinity);
  const caret = Math.min(place, draft.text.length);
  const asked = mentionAt(draft, caret);
  const mentionUserIds = [...new Set(draft.mentions.map(({ userId }) => userId))];
  if (useIsReadOnly())
    return (
      <Dock>
        <ReadOnlyNotice />
      </Dock>
    );

  function edit(text: string) {
    change(afterEdit(draft, text, caret));
    // The field tells of its new selection only afterwards.
    setCaret(Math.max(0, caret + text.length - draft.text.length));
    dismiss();
  }

  function pick(start: number, colleague: Colleague) {
    const { caret: after, ...typed } = withMention(draft, start, caret, colleague);
    change(typed);
    setCaret(after);
    field.current?.focus();
  }

  async function submit() {
    const answer = await send(
      { params: { id: postId }, body: { text: draft.text, mentionUserIds } },
      sending,
    );
    if (answer?.data) onSent(answer.data);
  }

  const hasLeft = faultsField(failure, 'mentionUserIds');
  return (
    <Dock>
      {asked && (
        <DockPanel>
          {mentionUserIds.length < MAX_NAMED ? (
            <Suggestions query={asked.query} onPick={colleague => pick(asked.start, colleague)} />
          ) : (
            <Footnote>{t('mention.limit', { max: MAX_NAMED })}</Footnote>
          )}
        </DockPanel>
      )}
      {!hasLeft && <FailureNotice failure={failure} />}
      <DockField
        ref={field}
        label={t('comment.label')}
        placeholder={t('comment.placeholder')}
        error={hasLeft ? t('mention.left') : undefined}
        value={draft.text}
        onChangeText={edit}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        maxLength={MAX_COMMENT_LENGTH}
        autoCorrect={!asked}
      >
        <IconButton
          label={t('comment.send')}
          icon="send"
          disabled={isBusy || draft.text.trim() === ''}
          onPress={() => void submit()}
        />
      </DockField>
    </Dock>
  );
}
