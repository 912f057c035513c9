import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REVIEW_LENGTH } from '../../../contract/dining.rules';
import { Button } from '../../components/Button';
import { Field, FieldError } from '../../components/Field';
import { Form } from '../../components/Form';
import { FailureNotice, ReadOnlyNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { Screen, Title } from '../../components/Screen';
import { MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useOwnReview, useRestaurant } from '../../redux/dining/endpoints';
import { useDraft } from '../../redux/drafts/hooks';
import { useIsReadOnly } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';
import type { ScreenProps } from '../../utils/routes';
import { StarChoice } from './Stars';

/** Only what was changed, so that the rest follows the saved review. */
const UNCHANGED: { stars?: number; text?: string } = {};

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'Review'>) {
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const restaurant = useRestaurant(params.id);
  const own = useOwnReview({ params });
  const { draft, change, sending } = useDraft(`review ${params.id}`, UNCHANGED);
  const { send, isBusy, failure } = useWrite('PUT /restaurants/:id/review');
  const [isTried, setTried] = useState(false);
  if (!restaurant.data) return <MissingScreen query={restaurant} />;
  if (!own.data) return <MissingScreen query={own} />;

  const { review } = own.data;
  const { stars = review?.stars ?? 0, text = review?.text ?? '' } = draft;
  async function submit() {
    setTried(true);
    if (stars > 0 && (await send({ params, body: { stars, text } }, sending))?.data)
      navigation.goBack();
  }
  return (
    <Screen>
      <Form>
        <Title detail={restaurant.data.name}>{t(review ? 'review.edit' : 'review.write')}</Title>
        <View>
          <StarChoice count={stars} onChoose={count => change({ stars: count })} />
          <FieldError error={isTried && stars === 0 ? t('review.needStars') : undefined} />
        </View>
        <Field
          label={t('review.text')}
          error={undefined}
          value={text}
          onChangeText={typed => change({ text: typed })}
          maxLength={MAX_REVIEW_LENGTH}
          multiline
          autoCapitalize="sentences"
          autoCorrect
          style={styles.text}
        />
        <FailureNotice failure={failure} />
        {isReadOnly ? (
          <ReadOnlyNotice />
        ) : (
          <Button label={t('review.save')} isBusy={isBusy} onPress={() => void submit()} />
        )}
        <Footnote>{t('review.whoSees')}</Footnote>
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 120, textAlignVertical: 'top' } });
