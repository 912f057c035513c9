import { CloseButton, Group, Image, Input } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MAX_MENU_PAGES } from '../../../contract/dining.rules';
import { call, refusalOf } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { FileChooser, PICTURE_TYPES } from '../../parts/FileChooser';
import { UPLOAD } from '../../parts/LogoField';

interface Props {
  /** The pages' addresses, with spaces between them. */
  value: string;
  error: ReactNode;
  onChange: (value: string) => void;
}

export function MenuField({ value, error, onChange }: Props) {
  const { t, failure } = useWords();
  const urls = value.split(' ').filter(Boolean);
  const upload = useMutation({
    mutationKey: UPLOAD.mutationKey,
    // One after another, so that the pages keep their order and those before a failure are kept.
    async mutationFn(files: File[]) {
      const all = new Set(urls);
      for (const file of files) {
        const { url } = await call('POST /admin/menus', { file }).catch((cause: unknown) => {
          throw new Error(
            refusalOf(cause) ? t('menu.failed', { name: file.name }) : failure(cause),
          );
        });
        onChange([...all.add(url)].join(' '));
      }
    },
  });

  return (
    <Input.Wrapper
      label={t('menu.title')}
      labelElement="div"
      description={t('menu.hint')}
      error={upload.error?.message ?? error}
    >
      <Group gap="xs" my={4}>
        {urls.map((url, at) => (
          <Group key={url} gap={0} align="start">
            <Image src={url} alt={t('menu.page', { place: at + 1 })} w={60} h={80} radius="md" />
            <CloseButton
              aria-label={t('menu.remove', { place: at + 1 })}
              disabled={upload.isPending}
              onClick={() => onChange(urls.filter(each => each !== url).join(' '))}
            />
          </Group>
        ))}
        <FileChooser
          multiple
          label={t('menu.add')}
          accept={PICTURE_TYPES}
          loading={upload.isPending}
          disabled={urls.length >= MAX_MENU_PAGES}
          onChoose={(...files) => upload.mutate(files)}
        />
      </Group>
    </Input.Wrapper>
  );
}
