import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from './BrandMark';
import { ContentMenu } from './ContentMenu';
import { Text, useLargeText } from './Text';
import { space } from './theme';
import { useAgo } from './useAgo';

type Props = ComponentProps<typeof ContentMenu> & { content: { createdAt: string } };

export function Byline(props: Props) {
  const { author, createdAt } = props.content;
  const [when, isLarge] = [useAgo(createdAt), useLargeText()];
  return (
    <View style={styles.byline}>
      {!isLarge && <BrandMark brand={author} person />}
      <View style={styles.who}>
        <Text variant="strong">{author.name}</Text>
        <Text variant="detail" color="muted">
          {when}
        </Text>
      </View>
      <ContentMenu {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingStart: space.l,
    paddingEnd: space.xs,
  },
  who: { flex: 1 },
});
