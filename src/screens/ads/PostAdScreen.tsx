import type { NewAd } from '../../../contract/ads';
import { Title } from '../../components/Screen';
import { MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useAd } from '../../redux/ads/endpoints';
import { useDraft } from '../../redux/drafts/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { ScreenProps } from '../../utils/routes';
import { AdForm, type AdDraft } from './AdForm';

const BLANK: AdDraft = { title: '', description: '', price: '', category: null, photos: [] };
const NO_CHANGES: Partial<AdDraft> = {};

function discarding(
  { sending, drop }: { sending: { key: string }; drop: () => void },
  leave: () => void,
) {
  if (sending.key === '') return undefined;
  return () => {
    drop();
    leave();
  };
}

export function PostAdScreen({ navigation }: ScreenProps<'PostAd'>) {
  const { t } = useWords();
  const writing = useDraft('ad', BLANK);
  const write = useWrite('POST /ads');

  async function save(body: NewAd) {
    const answer = await write.send({ body }, writing.sending);
    if (answer?.data) navigation.popTo('MyAds');
    return answer;
  }
  return (
    <AdForm
      heading={<Title detail={t('ads.hint')}>{t('ads.post')}</Title>}
      action={t('ad.publish')}
      draft={writing.draft}
      onChange={writing.change}
      onDiscard={discarding(writing, () => navigation.goBack())}
      save={save}
      write={write}
    />
  );
}

/** Only what was touched is sent, so a change made on another device stands. */
export function EditAdScreen({ navigation, route: { params } }: ScreenProps<'EditAd'>) {
  const { t } = useWords();
  const query = useAd(params.id);
  const writing = useDraft(`ad ${params.id}`, NO_CHANGES);
  const write = useWrite('PATCH /ads/:id');
  const ad = query.data;
  if (!ad) return <MissingScreen query={query} />;

  async function save(whole: NewAd) {
    const touched = Object.entries(whole).filter(
      ([field]) => (field === 'photoIds' ? 'photos' : field) in writing.draft,
    );
    const answer = await write.send({ params, body: Object.fromEntries(touched) }, writing.sending);
    if (answer?.data) navigation.goBack();
    return answer;
  }
  return (
    <AdForm
      heading={<Title>{t('ad.edit')}</Title>}
      action={t('ad.save')}
      draft={{ ...ad, price: String(ad.price), photos: ad.photoIds, ...writing.draft }}
      kept={Object.fromEntries(ad.photoIds.map((id, at) => [id, ad.photoUrls[at] ?? '']))}
      onChange={writing.change}
      onDiscard={discarding(writing, () => navigation.goBack())}
      save={save}
      write={write}
    />
  );
}
