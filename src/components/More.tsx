import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../redux/hooks';
import type { ListQuery } from '../redux/reads/define';
import { Button } from './Button';
import { News } from './Notice';
import { size, space } from './theme';
import { useColors } from './useTheme';
import { useWords } from './useWords';

/** The foot of a list that goes on: a way to the rest, its progress, or why it did not come. */
export function More({ more }: { more: NonNullable<ListQuery<unknown>['more']> }) {
  const { t, loadFailure } = useWords();
  const isOnline = useIsOnline();
  const colors = useColors();
  const { load, isLoading, failure } = more;
  return (
    <View style={styles.foot}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.tint} />
      ) : failure ? (
        <News
          tone="waiting"
          icon="cloud-off"
          text={t('error.moreTitle')}
          hint={loadFailure(failure, isOnline)}
          action={{ label: t('common.retry'), onPress: load }}
        />
      ) : (
        <Button look="secondary" label={t('common.showMore')} onPress={load} />
      )}
    </View>
  );
}

// As tall as a failure, so that one appears where the spinner was, and not below the screen's edge.
const styles = StyleSheet.create({
  foot: { minHeight: 2 * size.control + space.l, paddingTop: space.l },
});
