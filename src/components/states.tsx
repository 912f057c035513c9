/** What a screen shows while it has nothing, and above what may be out of date. */
import { View } from 'react-native';
import { useIsOnline, useNow } from '../redux/hooks';
import type { Query } from '../redux/reads/define';
import { isGone } from '../services/failure';
import { age } from '../utils/format';
import { Button } from './Button';
import { Group } from './Group';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Footnote, Page } from './Page';
import { Screen } from './Screen';
import { Text } from './Text';
import { radius, size, space } from './theme';
import { themed } from './useTheme';
import { useWords } from './useWords';

export interface Message {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  /** The message is all that the screen holds, so its title is the screen's. */
  isAlone?: boolean;
}

export function MessageView({ icon, title, hint, action, isAlone }: Message) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Icon name={icon} color="outline" size={space.xxl} />
      <Text variant="strong" centered heading={isAlone ? 1 : undefined}>
        {title}
      </Text>
      {hint && <Footnote>{hint}</Footnote>}
      {action && (
        <View style={styles.action}>
          <Button look="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

function Skeleton() {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Group>
        {Array.from({ length: 3 }, (_, index) => (
          <View key={index} style={styles.ghostRow}>
            <View style={styles.ghostMark} />
            <View style={styles.ghostLines}>
              <View style={[styles.ghostLine, styles.short]} />
              <View style={styles.ghostLine} />
            </View>
          </View>
        ))}
      </Group>
    </View>
  );
}

/** Stands in for a query that has no data: loading, or why not. */
export function Placeholder({
  query,
  isAlone,
}: {
  query: Pick<Query, 'failure'> & { refetch: () => unknown };
  isAlone?: boolean;
}) {
  const { t, loadFailure } = useWords();
  const isOnline = useIsOnline();
  const { failure } = query;
  if (!failure) return <Skeleton />;
  if (isGone(failure)) {
    return (
      <MessageView
        icon="slash"
        title={t('error.goneTitle')}
        hint={t('error.not_found')}
        isAlone={isAlone}
      />
    );
  }
  return (
    <MessageView
      icon={isOnline ? 'cloud-off' : 'wifi-off'}
      title={t('error.title')}
      hint={loadFailure(failure, isOnline)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      isAlone={isAlone}
    />
  );
}

/** A detail screen whose subject has not loaded, or is gone. */
export function MissingScreen({ query }: { query: Query }) {
  return (
    <Screen>
      <Page>
        <Placeholder query={query} isAlone />
      </Page>
    </Screen>
  );
}

/** The age of the oldest saved answer on screen, and a retry when the server is the trouble. */
export function Freshness({ queries }: { queries: Query[] }) {
  const { t, failure: describe } = useWords();
  const isOnline = useIsOnline();
  const now = useNow();
  const shown = queries.filter(query => query.data !== undefined);
  if (shown.length === 0) return null;

  const { unit, count } = age(now - Math.min(...shown.map(query => query.readAt ?? now)));
  const updated = count === 0 ? t('updated.now') : t(`updated.${unit}`, { count });
  if (!isOnline) return <Footnote>{updated}</Footnote>;

  const failure = shown.find(query => query.failure)?.failure;
  if (!failure) return null;
  const retry = () => queries.filter(query => query.failure).map(query => query.refetch());
  return (
    <Notice
      tone="waiting"
      icon="cloud-off"
      text={describe(failure)}
      hint={updated}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const useStyles = themed(colors => ({
  message: {
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  action: { marginTop: space.s, maxWidth: '100%' },
  ghostRow: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l },
  ghostMark: {
    width: size.mark,
    height: size.mark,
    borderRadius: space.m,
    backgroundColor: colors.fill,
  },
  ghostLines: { flex: 1, gap: space.s },
  ghostLine: { height: space.m, borderRadius: radius.small, backgroundColor: colors.fill },
  short: { width: '45%' },
}));
