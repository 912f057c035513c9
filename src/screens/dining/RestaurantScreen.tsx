import { StyleSheet, View } from 'react-native';
import type { Review } from '../../../contract/dining';
import { weekOf } from '../../../contract/hours.rules';
import { Button } from '../../components/Button';
import { Byline } from '../../components/Byline';
import { Group, SectionTitle } from '../../components/Group';
import { PagedList } from '../../components/List';
import { ReadOnlyNotice } from '../../components/Notice';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useWords } from '../../components/useWords';
import { useOwnReview, useRestaurant, useReviews } from '../../redux/dining/endpoints';
import { useIsReadOnly } from '../../redux/hooks';
import { runsOf } from '../../utils/hours';
import type { ScreenProps } from '../../utils/routes';
import { Contact } from './Contact';
import { Menu } from './Menu';
import { RestaurantTags } from './RestaurantRow';
import { Stars } from './Stars';

function Hours({ hours }: { hours: string }) {
  const { t, weekday } = useWords();
  return (
    <Group title={t('dining.hours')}>
      {runsOf(weekOf(hours)).map(({ first, last, spans }) => (
        <TextRow
          key={first}
          title={first === last ? weekday(first) : `${weekday(first)} – ${weekday(last)}`}
          value={spans.join('\n') || t('dining.closed')}
        />
      ))}
    </Group>
  );
}

const renderReview = (review: Review) => (
  <View style={styles.review}>
    <Byline type="review" content={review} />
    <View style={styles.words}>
      <Stars count={review.stars} />
      {review.text !== '' && <Text selectable>{review.text}</Text>}
    </View>
  </View>
);

export function RestaurantScreen({ navigation, route: { params } }: ScreenProps<'Restaurant'>) {
  const { t } = useWords();
  const isReadOnly = useIsReadOnly();
  const query = useRestaurant(params.id);
  const reviews = useReviews({ params });
  const own = useOwnReview({ params });
  const restaurant = query.data;
  if (!restaurant) return <MissingScreen query={query} />;

  const header = (
    <>
      <Freshness queries={[query, reviews]} />
      <View>
        <Title detail={restaurant.cuisine}>{restaurant.name}</Title>
        <RestaurantTags restaurant={restaurant} />
      </View>
      <Menu urls={restaurant.menuImageUrls} />
      <Contact venue={restaurant} />
      {restaurant.hours !== null && <Hours hours={restaurant.hours} />}
      <SectionTitle>{t('review.title')}</SectionTitle>
      {!isReadOnly && (
        <Button
          look="secondary"
          label={t(own.data?.review ? 'review.edit' : 'review.write')}
          onPress={() => navigation.navigate('Review', params)}
        />
      )}
    </>
  );
  return (
    <Screen>
      <PagedList
        query={reviews}
        also={[query, own]}
        header={header}
        renderItem={renderReview}
        empty={{ icon: 'star', title: t('review.empty') }}
        actions={
          isReadOnly ? (
            <ReadOnlyNotice />
          ) : (
            <Button label={t('booking.book')} onPress={() => navigation.navigate('Book', params)} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  review: { gap: space.s, paddingVertical: space.m },
  words: { gap: space.xs, paddingHorizontal: space.l },
});
