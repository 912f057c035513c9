/** The "…" on what a colleague wrote: its author deletes it, and anyone else reports it or blocks them. */
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { REPORT_REASONS, type ReportType } from '../../contract/moderation.rules';
import { useAppSelector, useIsReadOnly } from '../redux/hooks';
import { toastShown } from '../redux/toast/slice';
import { useWrite } from '../redux/writes/useWrite';
import { isGone } from '../services/failure';
import { Button, IconButton } from './Button';
import { Group } from './Group';
import { ActionRow, TextRow } from './Row';
import { Sheet, SheetFailure } from './Sheet';
import { Text } from './Text';
import { useWords } from './useWords';

const DELETIONS = {
  post: 'DELETE /posts/:id',
  comment: 'DELETE /comments/:id',
  ad: 'DELETE /ads/:id',
  review: 'DELETE /reviews/:id',
} as const;

interface Props {
  type: ReportType;
  content: { id: string; author: { id: string; name: string } };
  /** It was deleted, or its author was blocked. */
  onGone?: () => void;
}

type SheetProps = Props & { onClose: () => void };

interface DeleteProps extends Pick<SheetProps, 'onGone' | 'onClose'> {
  type: keyof typeof DELETIONS;
  content: { id: string };
}

export function DeleteSheet({ type, content: { id }, onGone, onClose }: DeleteProps) {
  const { t } = useWords();
  const { send, isBusy, failure } = useWrite(DELETIONS[type]);
  async function remove() {
    const answer = await send({ params: { id } });
    if (!answer || (answer.error && !isGone(answer.error))) return;
    onClose();
    onGone?.();
  }
  return (
    <Sheet title={t(`delete.${type}`)} onClose={onClose}>
      <Text>{t('delete.hint')}</Text>
      <SheetFailure failure={failure} />
      <Button
        look="danger"
        label={t('delete.confirm')}
        isBusy={isBusy}
        onPress={() => void remove()}
      />
    </Sheet>
  );
}

function ReportSheet({ type, content: { id }, onClose }: SheetProps) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { send, failure } = useWrite('POST /reports');
  async function report(reason: string) {
    if (!(await send({ body: { type, id, reason } }))?.data) return;
    onClose();
    dispatch(toastShown('report.sent'));
  }
  return (
    <Sheet title={t('report.why')} onClose={onClose}>
      <Text>{t('report.hint')}</Text>
      <Group>
        {REPORT_REASONS.map(reason => (
          <ActionRow
            key={reason}
            title={t(`reason.${reason}`)}
            onPress={() => void report(reason)}
          />
        ))}
      </Group>
      <SheetFailure failure={failure} />
    </Sheet>
  );
}

function BlockSheet({ content: { author }, onGone, onClose }: SheetProps) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { send, isBusy, failure } = useWrite('PUT /blocks/:userId');
  async function block() {
    if (!(await send({ params: { userId: author.id } }))?.data) return;
    onClose();
    dispatch(toastShown('block.done', { name: author.name }));
    onGone?.();
  }
  return (
    <Sheet title={t('block.person', { name: author.name })} onClose={onClose}>
      <Text>{t('block.hint')}</Text>
      <SheetFailure failure={failure} />
      <Button
        look="danger"
        label={t('block.confirm')}
        isBusy={isBusy}
        onPress={() => void block()}
      />
    </Sheet>
  );
}

export function ContentMenu(props: Props) {
  const { t } = useWords();
  const { name, id: authorId } = props.content.author;
  const isOwn = useAppSelector(state => state.session.user?.id === authorId);
  const [open, setOpen] = useState<'menu' | 'delete' | 'report' | 'block'>();
  if (useIsReadOnly()) return null;

  const deletable = isOwn && props.type !== 'message' ? props.type : undefined;
  const label = deletable ? t(`delete.${deletable}`) : t(`menu.${props.type}`, { name });
  const sheet = { ...props, onClose: () => setOpen(undefined) };
  return (
    <>
      <IconButton
        label={label}
        icon={deletable ? 'trash-2' : 'more-horizontal'}
        color="muted"
        onPress={() => setOpen(deletable ? 'delete' : 'menu')}
      />
      {open === 'menu' && (
        <Sheet title={name} onClose={sheet.onClose}>
          <Group>
            <TextRow icon="flag" title={t('report.action')} onPress={() => setOpen('report')} />
            <TextRow
              icon="slash"
              title={t('block.person', { name })}
              onPress={() => setOpen('block')}
            />
          </Group>
        </Sheet>
      )}
      {open === 'delete' && deletable && <DeleteSheet {...sheet} type={deletable} />}
      {open === 'report' && <ReportSheet {...sheet} />}
      {open === 'block' && <BlockSheet {...sheet} />}
    </>
  );
}
