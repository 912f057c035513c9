import { View } from 'react-native';
import type { Insights } from '../../../contract/insights';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { spoken } from '../../utils/format';

type Week = Insights['weeks'][number];

const totalOf = ({ posts, comments, likes }: Week) => posts + comments + likes;

/** Each bar is a row with its figures in words, so it reads the same aloud and at any text size. */
export function WeeklyChart({ weeks }: { weeks: Week[] }) {
  const styles = useStyles();
  const { t, shortDay, number } = useWords();
  const most = Math.max(1, ...weeks.map(totalOf));
  return (
    <Group title={t('insights.weekly')}>
      {weeks.map(week => {
        const { from, to, posts, comments, likes } = week;
        const days =
          from === to
            ? shortDay(from)
            : t('insights.days', { from: shortDay(from), to: shortDay(to) });
        const parts = spoken(
          t('insights.postCount', { count: posts }),
          t('feed.comments', { count: comments }),
          t('insights.likeCount', { count: likes }),
        );
        return (
          <Row key={from} label={spoken(days, parts)}>
            <Text variant="label">{days}</Text>
            <View aria-hidden style={styles.line}>
              <View style={[styles.bar, { width: `${(80 * totalOf(week)) / most}%` }]} />
              <Text variant="label">{number(totalOf(week))}</Text>
            </View>
            <Text variant="detail" color="muted">
              {parts}
            </Text>
          </Row>
        );
      })}
    </Group>
  );
}

const useStyles = themed(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  bar: {
    minWidth: 2,
    flexShrink: 1,
    height: space.m,
    borderRadius: radius.small,
    backgroundColor: colors.tint,
  },
}));
