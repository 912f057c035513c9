import { Button, Group, Image, Input } from '@mantine/core';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { call, refusalOf } from '../api/client';
import { useWords } from '../i18n/useWords';
import { FileChooser, PICTURE_TYPES } from './FileChooser';

/** A form is not sent while one of these is under way. */
export const UPLOAD = { mutationKey: ['upload'] };

export const useIsUploading = () => useIsMutating(UPLOAD) > 0;

interface Props {
  label: string;
  url: string;
  onChange: (url: string) => void;
}

export function LogoField({ label, url, onChange }: Props) {
  const { t, failure } = useWords();
  const upload = useMutation({
    mutationKey: UPLOAD.mutationKey,
    mutationFn: (file: File) => call('POST /admin/logos', { file }),
    onSuccess: stored => onChange(stored.url),
  });
  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      description={t('logo.hint')}
      error={upload.error && (refusalOf(upload.error) ? t('logo.failed') : failure(upload.error))}
    >
      <Group gap="xs" my={4}>
        {url && <Image src={url} alt={label} w={48} h={48} fit="contain" bg="white" radius="md" />}
        <FileChooser
          label={t('logo.choose')}
          accept={PICTURE_TYPES}
          loading={upload.isPending}
          onChoose={file => upload.mutate(file)}
        />
        {url && (
          <Button variant="default" onClick={() => onChange('')}>
            {t('logo.remove')}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
