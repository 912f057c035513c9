import { Button, Group, Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useWords } from '../i18n/useWords';
import { Failure } from './Notice';

export type Close = () => void;

/** A page's one open dialog. When it closes, the focus returns to where it was. */
export function useDialog() {
  const [dialog, setDialog] = useState<{ node: ReactNode; opener: HTMLElement | null }>();
  const opener = dialog?.opener;
  useEffect(() => () => opener?.focus(), [opener]);
  const close = () => setDialog(undefined);
  const open = (draw: (close: Close) => ReactNode) =>
    setDialog({ node: draw(close), opener: document.activeElement as HTMLElement | null });
  return [dialog?.node, open] as const;
}

interface Props {
  title: string;
  action: string;
  isBusy: boolean;
  error: unknown;
  onSubmit: () => void;
  onClose: Close;
  children: ReactNode;
}

export function Dialog({ title, action, isBusy, error, onSubmit, onClose, children }: Props) {
  const { t } = useWords();
  return (
    <Modal.Root opened size="lg" returnFocus={false} onClose={() => isBusy || onClose()}>
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Title p="md" fz="lg" fw={700}>
          {title}
        </Modal.Title>
        <form
          onSubmit={event => {
            event.preventDefault();
            if (!isBusy) onSubmit();
          }}
        >
          <Stack p="md" pt={0} gap="sm">
            {children}
            <Failure error={error} />
            <Group justify="end" gap="xs">
              <Button variant="default" disabled={isBusy} onClick={onClose}>
                {t('common.cancel')}
              </Button>
              <Button type="submit" loading={isBusy}>
                {action}
              </Button>
            </Group>
          </Stack>
        </form>
      </Modal.Content>
    </Modal.Root>
  );
}

type ConfirmProps = Pick<Props, 'title' | 'action' | 'onClose' | 'children'> & {
  run: () => Promise<unknown>;
};

export function Confirm({ run, ...dialog }: ConfirmProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: run, onSuccess: dialog.onClose });
  return <Dialog {...dialog} isBusy={isPending} error={error} onSubmit={mutate} />;
}
