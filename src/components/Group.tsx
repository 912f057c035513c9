/** The grouped inset list: white rows with rounded ends, and hairlines between them. */
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { themed } from './useTheme';

/** One row's share of a group, so that a virtualised list can draw a group too. */
export function Cell({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.hairline} />}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="section" heading={2}>
      {children}
    </Text>
  );
}

interface Props {
  title?: string;
  /** The rows are the choices of one question. */
  isChoice?: boolean;
  children: ReactNode;
}

export function Group({ title, isChoice, children }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View {...(isChoice && { role: 'radiogroup', 'aria-label': title })}>
        {rows.map((row, index) => (
          <Cell key={index} index={index} count={rows.length}>
            {row}
          </Cell>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(colors => ({
  section: { gap: space.s },
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group },
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginStart: space.l,
    backgroundColor: colors.line,
  },
}));
