import { Button, NativeSelect } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ImportKind } from '../../../contract/imports.rules';
import { call } from '../../api/client';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { Confirm, useDialog } from '../../parts/Dialog';
import { FileChooser, TABLE_TYPES } from '../../parts/FileChooser';
import { useFilters } from '../../parts/useFilters';
import { copyOf } from './copyOf';
import { Refused } from './Run';
import { SourceForm } from './SourceForm';

/** The saved layouts of a kind of file, and the one that the address names. */
export function useSources(kind: ImportKind, isAllowed: boolean) {
  const all =
    useRead('GET /admin/sources', {}, isAllowed).data?.items.filter(
      source => source.kind === kind,
    ) ?? [];
  const name = useFilters().text('source');
  return { all, chosen: all.find(source => source.name === name) };
}

export function SourceChoice({ kind }: { kind: ImportKind }) {
  const { t } = useWords();
  const filters = useFilters();
  const [dialog, open] = useDialog();
  const { all, chosen } = useSources(kind, true);
  const ours = useRead('GET /admin/file-kinds', {}).data?.items.find(
    each => each.kind === kind,
  )?.columns;
  const sampling = useMutation({
    mutationFn: async (file: File) => call('POST /admin/samples', { file: await copyOf(file) }),
    onSuccess: ({ columns }) =>
      open(close => (
        <SourceForm
          kind={kind}
          ours={ours ?? []}
          sample={columns}
          saved={chosen}
          onSaved={source => filters.set({ source })}
          onClose={close}
        />
      )),
  });
  const forget = ({ id, name }: (typeof all)[number]) =>
    open(close => (
      <Confirm
        title={name}
        action={t('source.forget')}
        run={() => call('DELETE /admin/sources/:id', { params: { id } })}
        onClose={close}
      >
        {t('source.forgetHint')}
      </Confirm>
    ));

  return (
    <>
      <NativeSelect
        label={t('source.title')}
        data={[{ value: '', label: t('source.ours') }, ...all.map(({ name }) => name)]}
        value={chosen?.name ?? ''}
        onChange={({ target }) => filters.set({ source: target.value })}
      />
      <FileChooser
        name="sample"
        label={t('source.map')}
        accept={TABLE_TYPES}
        disabled={!ours}
        loading={sampling.isPending}
        onChoose={file => sampling.mutate(file)}
      />
      {chosen && (
        <Button variant="default" onClick={() => forget(chosen)}>
          {t('source.forget')}
        </Button>
      )}
      <Refused error={sampling.error} />
      {dialog}
    </>
  );
}
