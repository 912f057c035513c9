import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { thumbnailOf } from '../../contract/photos.rules';
import { uploadEnded, uploadRequested } from '../redux/drafts/slice';
import { useAppSelector } from '../redux/hooks';
import { faultsField } from '../services/failure';
import { hasCamera, pickPhotos } from '../services/photoPicker';
import type { PhotoSource } from '../services/photoTypes';
import { IconButton } from './Button';
import { Group } from './Group';
import { News } from './Notice';
import { Photo } from './Photo';
import { ActionRow } from './Row';
import { Text } from './Text';
import { radius, size, space } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useWords } from './useWords';

interface ChosenProps {
  uri: string;
  keptUrl: string | undefined;
  isCover: boolean;
  onMoveUp: (() => void) | undefined;
  onRemove: () => void;
}

function ChosenPhoto({ uri, keptUrl, isCover, onMoveUp, onRemove }: ChosenProps) {
  const { t, percent, failure: describe } = useWords();
  const dispatch = useDispatch();
  const uploaded = useAppSelector(state => keptUrl ?? state.drafts.uploaded[uri]?.url);
  const sending = useAppSelector(state => state.drafts.sending[uri]) ?? { share: 0 };
  const failure = !uploaded && 'failure' in sending ? sending.failure : undefined;
  const isHopeless = failure === 'lost' || faultsField(failure, 'body');
  const problem =
    failure && (isHopeless ? t('photo.unreadable') : `${t('photo.failed')} ${describe(failure)}`);
  const share = 'share' in sending ? sending.share : 0;
  useAnnouncement(problem);

  return (
    <View style={styles.row}>
      <Photo
        url={uploaded ? thumbnailOf(uploaded) : uri}
        label={t('photo.one')}
        style={styles.thumbnail}
      />
      <Text variant="detail" color={problem ? 'bad' : 'muted'} style={styles.state}>
        {uploaded
          ? t(isCover ? 'photo.cover' : 'photo.ready')
          : (problem ?? t('photo.sending', { share: percent(Math.round(share * 100)) }))}
      </Text>
      {failure && !isHopeless && (
        <IconButton
          label={t('photo.retry')}
          icon="rotate-cw"
          onPress={() => dispatch(uploadRequested(uri))}
        />
      )}
      {onMoveUp && <IconButton label={t('photo.up')} icon="arrow-up" onPress={onMoveUp} />}
      <IconButton
        label={t('photo.remove')}
        icon="x"
        onPress={() => {
          onRemove();
          dispatch(uploadEnded({ uri }));
        }}
      />
    </View>
  );
}

interface Props {
  /** Addresses on the device, which the form gives to `useUploads`. */
  photos: string[];
  /** Those among them that the server had before, with their addresses there. */
  kept?: Record<string, string>;
  max: number;
  onChange: (photos: string[]) => void;
}

export function PhotoField({ photos, kept, max, onChange }: Props) {
  const { t } = useWords();
  const [trouble, setTrouble] = useState<'cameraDenied' | 'unreadable' | 'tooMany'>();
  const room = max - photos.length;

  async function add(source: PhotoSource) {
    const picked = await pickPhotos(source, room).catch(() => 'unreadable' as const);
    if (typeof picked === 'string') return setTrouble(picked);
    setTrouble(picked.length > room ? 'tooMany' : undefined);
    if (picked.length > 0) onChange([...new Set([...photos, ...picked])].slice(0, max));
  }

  return (
    <>
      <Group>
        {photos.map((uri, at) => (
          <ChosenPhoto
            key={uri}
            uri={uri}
            keptUrl={kept?.[uri]}
            isCover={at === 0 && photos.length > 1}
            onMoveUp={
              at > 0
                ? () => onChange([...new Set([...photos.slice(0, at - 1), uri, ...photos])])
                : undefined
            }
            onRemove={() => {
              setTrouble(undefined);
              onChange(photos.filter(each => each !== uri));
            }}
          />
        ))}
        {room > 0 && hasCamera() && (
          <ActionRow icon="camera" title={t('photo.take')} onPress={() => void add('camera')} />
        )}
        {room > 0 && (
          <ActionRow icon="image" title={t('photo.choose')} onPress={() => void add('gallery')} />
        )}
      </Group>
      {trouble && (
        <News
          tone="waiting"
          icon={trouble === 'cameraDenied' ? 'camera-off' : 'image'}
          text={t(`photo.${trouble}`)}
          action={
            trouble === 'cameraDenied'
              ? { label: t('photo.useGallery'), onPress: () => void add('gallery') }
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
  },
  thumbnail: { width: size.markLarge, height: size.markLarge, borderRadius: radius.small },
  state: { flexGrow: 1, flexBasis: 'auto', maxWidth: '100%' },
});
