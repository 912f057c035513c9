import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import type { NewAd } from '../../../contract/ads';
import {
  AD_CATEGORIES,
  MAX_AD_PHOTOS,
  MAX_AD_TEXT_LENGTH,
  MAX_AD_TITLE_LENGTH,
  MAX_PRICE,
  MIN_PRICE,
  type AdCategory,
} from '../../../contract/ads.rules';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { Group } from '../../components/Group';
import { FailureNotice, News, ReadOnlyNotice } from '../../components/Notice';
import { PhotoField } from '../../components/PhotoField';
import { TextRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useWords } from '../../components/useWords';
import { useUploads } from '../../redux/drafts/hooks';
import { uploadEnded } from '../../redux/drafts/slice';
import { useIsReadOnly } from '../../redux/hooks';
import { faultsField, type Failure, type Result } from '../../services/failure';
import { readRupees } from '../../utils/amounts';

export interface AdDraft {
  title: string;
  description: string;
  price: string;
  category: AdCategory | null;
  /** Addresses on the device, and the ids of those that the ad already has. */
  photos: string[];
}

interface Props {
  heading: ReactNode;
  action: string;
  draft: AdDraft;
  kept?: Record<string, string>;
  onChange: (fields: Partial<AdDraft>) => void;
  /** Undefined while nothing has been written. */
  onDiscard: (() => void) | undefined;
  save: (ad: NewAd) => Promise<Result<unknown> | undefined>;
  write: { isBusy: boolean; failure: Failure | undefined };
}

export function AdForm({
  heading,
  action,
  draft,
  kept = {},
  onChange,
  onDiscard,
  save,
  write,
}: Props) {
  const { t, rupees } = useWords();
  const dispatch = useDispatch();
  const { title, description, category, photos } = draft;
  const added = photos.filter(photo => !kept[photo]);
  const addedIds = useUploads(added);
  const forgetUploads = () => added.forEach(uri => dispatch(uploadEnded({ uri })));
  const [isTried, setTried] = useState(false);

  const price = readRupees(draft.price);
  const faults = {
    photos: photos.length === 0 && t('ad.needPhoto'),
    title: title.trim() === '' && t('ad.needTitle'),
    price:
      typeof price === 'string'
        ? t(`amount.${price}`)
        : (price < MIN_PRICE || price > MAX_PRICE) &&
          t('ad.priceRange', { min: rupees(MIN_PRICE), max: rupees(MAX_PRICE) }),
    category: !category && t('ad.needCategory'),
  };
  const errorOf = (field: keyof typeof faults) =>
    isTried && faults[field] ? faults[field] : undefined;
  const notice = (text: string | undefined) =>
    text && <News tone="bad" icon="alert-circle" text={text} />;
  const isUnfit = Object.values(faults).some(Boolean);

  async function submit() {
    setTried(true);
    if (isUnfit || typeof price === 'string' || !category || !addedIds) return;
    const photoIds = photos.map(photo => addedIds[added.indexOf(photo)] ?? photo);
    const answer = await save({
      title,
      description: description.trim(),
      price,
      category,
      photoIds,
    });
    // After a refusal of the photos, the server no longer has them, so they are sent again.
    if (answer && (!answer.error || faultsField(answer.error, 'photoIds'))) forgetUploads();
  }

  if (useIsReadOnly())
    return (
      <Screen>
        <Form>
          {heading}
          <ReadOnlyNotice />
        </Form>
      </Screen>
    );
  return (
    <Screen>
      <Form>
        {heading}
        <PhotoField
          photos={photos}
          kept={kept}
          max={MAX_AD_PHOTOS}
          onChange={chosen => onChange({ photos: chosen })}
        />
        {notice(errorOf('photos'))}
        <Field
          label={t('ad.title')}
          error={errorOf('title')}
          value={title}
          onChangeText={text => onChange({ title: text })}
          maxLength={MAX_AD_TITLE_LENGTH}
          autoCapitalize="sentences"
          autoCorrect
        />
        <AmountField
          label={t('ad.price')}
          error={errorOf('price')}
          value={draft.price}
          onChangeText={text => onChange({ price: text })}
        />
        <Field
          label={t('ad.description')}
          error={undefined}
          value={description}
          onChangeText={text => onChange({ description: text })}
          multiline
          maxLength={MAX_AD_TEXT_LENGTH}
          autoCapitalize="sentences"
          autoCorrect
          style={styles.text}
        />
        <Group title={t('ad.category')} isChoice>
          {AD_CATEGORIES.map(name => (
            <TextRow
              key={name}
              title={t(`adCategory.${name}`)}
              checked={name === category}
              onPress={() => onChange({ category: name })}
            />
          ))}
        </Group>
        {notice(errorOf('category') ?? (isTried && isUnfit ? t('ad.seeAbove') : undefined))}
        <FailureNotice failure={write.failure} title={t('ad.notSaved')} />
        <Button
          label={addedIds ? action : t('ad.waiting')}
          disabled={!addedIds}
          isBusy={write.isBusy}
          onPress={() => void submit()}
        />
        {onDiscard && (
          <Button
            look="secondary"
            label={t('compose.discard')}
            onPress={() => {
              onDiscard();
              forgetUploads();
            }}
          />
        )}
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 110, textAlignVertical: 'top' } });
