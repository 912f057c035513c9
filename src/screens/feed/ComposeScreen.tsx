import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_NAMED, MAX_POST_LENGTH } from '../../../contract/feed.rules';
import { MAX_SEARCH_LENGTH } from '../../../contract/rules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { Group } from '../../components/Group';
import { FailureNotice, News, ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { PersonRow } from '../../components/PersonRow';
import { PhotoField } from '../../components/PhotoField';
import { Screen, Title } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useUploads } from '../../redux/drafts/hooks';
import { uploadEnded } from '../../redux/drafts/slice';
import { usePostDraft } from '../../redux/feed/postDraft';
import { useIsReadOnly } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import { faultsField } from '../../services/failure';
import type { ScreenProps } from '../../utils/routes';
import { Suggestions } from './Suggestions';

function Credits({ error }: { error: string | undefined }) {
  const { t } = useWords();
  const { draft, change } = usePostDraft();
  const { credited } = draft;
  const [query, setQuery] = useState('');
  return (
    <>
      {credited.length < MAX_NAMED ? (
        <Field
          label={t('compose.credit')}
          placeholder={t('compose.creditHint')}
          error={undefined}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_SEARCH_LENGTH}
        />
      ) : (
        <Footnote>{t('mention.limit', { max: MAX_NAMED })}</Footnote>
      )}
      {query.trim() !== '' && (
        <Suggestions
          query={query.replace(/^@/, '')}
          except={credited.map(({ id }) => id)}
          onPick={colleague => {
            change({ credited: [...credited, colleague] });
            setQuery('');
          }}
        />
      )}
      {credited.length > 0 && (
        <Group title={t('compose.credited')}>
          {credited.map(person => (
            <PersonRow
              key={person.id}
              person={person}
              deed={t('compose.uncredit')}
              onPress={() => change({ credited: credited.filter(each => each !== person) })}
            />
          ))}
        </Group>
      )}
      {error && <News tone="bad" icon="alert-circle" text={error} />}
    </>
  );
}

export function ComposeScreen({ navigation }: ScreenProps<'Compose'>) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { draft, change, drop, sending } = usePostDraft();
  const { text, photos, credited } = draft;
  const photoIds = useUploads(photos);
  const { send, isBusy, failure } = useWrite('POST /posts');
  const [isBlankRefused, setBlankRefused] = useState(false);
  const isReadOnly = useIsReadOnly();
  const forgetUploads = () => photos.forEach(uri => dispatch(uploadEnded({ uri })));

  async function post() {
    setBlankRefused(text.trim() === '');
    if (text.trim() === '' || !photoIds) return;
    const body = { text, photoId: photoIds[0], recipientIds: credited.map(({ id }) => id) };
    const answer = await send({ body }, sending);
    // The server no longer has the photo, so it is sent again.
    if (answer?.data ?? faultsField(answer?.error, 'photoId')) forgetUploads();
    if (answer?.data) navigation.popTo('Tabs', { screen: 'Feed' });
  }

  function discard() {
    drop();
    forgetUploads();
    navigation.goBack();
  }

  const hasLeft = faultsField(failure, 'recipientIds');
  return (
    <Screen>
      <Form>
        <Title detail={t('compose.audience')}>{t('compose.title')}</Title>
        {isReadOnly ? (
          <ReadOnlyNotice />
        ) : (
          <>
            <Field
              label={t('compose.text')}
              error={isBlankRefused && text.trim() === '' ? t('compose.blank') : undefined}
              value={text}
              onChangeText={typed => change({ text: typed })}
              multiline
              maxLength={MAX_POST_LENGTH}
              autoCapitalize="sentences"
              autoCorrect
              style={styles.text}
            />
            <PhotoField photos={photos} max={1} onChange={chosen => change({ photos: chosen })} />
            <Credits error={hasLeft ? t('mention.left') : undefined} />
            {!hasLeft && <FailureNotice failure={failure} title={t('compose.failed')} />}
            <Button
              label={t(photoIds ? 'compose.post' : 'compose.waiting')}
              disabled={!photoIds}
              isBusy={isBusy}
              onPress={() => void post()}
            />
            {sending.key !== '' && (
              <Button look="secondary" label={t('compose.discard')} onPress={discard} />
            )}
          </>
        )}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 130, textAlignVertical: 'top' } });
