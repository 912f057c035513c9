import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../utils/format';
import { Icon, type IconName } from './Icon';
import { Text, useLargeText } from './Text';
import { size, space, type Color } from './theme';
import { Touchable } from './Touchable';
import { useTapGuard } from './useTapGuard';

interface RowProps {
  /** The whole row, as a screen reader says it. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the row one choice among several. */
  checked?: boolean;
  /** Shown at the end of a row that can be tapped. */
  cue?: IconName | null;
  cueLabel?: string;
}

export function Row({
  label,
  leading,
  trailing,
  children,
  onPress,
  disabled,
  checked,
  cue = 'chevron-right',
  cueLabel,
}: RowProps) {
  const isStacked = useLargeText();
  const content = (
    <View style={[styles.content, isStacked ? styles.stacked : styles.inline]}>
      {leading}
      <View style={[styles.main, isStacked ? styles.wide : styles.flexible]}>{children}</View>
      {trailing && (
        <View style={[styles.main, isStacked ? styles.start : styles.end]}>{trailing}</View>
      )}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  const isChoice = checked !== undefined;
  return (
    <Touchable
      label={label}
      isSummary
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
      {...(isChoice && { role: 'radio', 'aria-checked': checked })}
    >
      {content}
      {isChoice ? (
        <Icon name={checked ? 'check-circle' : 'circle'} color={checked ? 'tint' : 'outline'} />
      ) : (
        cue && (
          <Icon name={cue} label={cueLabel} color={cue === 'chevron-right' ? 'outline' : 'tint'} />
        )
      )}
    </Touchable>
  );
}

interface TextRowProps extends Pick<RowProps, 'onPress' | 'disabled' | 'checked' | 'cue'> {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  color?: Color;
}

export function RowText({
  title,
  detail,
  color,
}: Pick<TextRowProps, 'title' | 'detail' | 'color'>) {
  return (
    <>
      <Text color={color}>{title}</Text>
      {detail && (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      )}
    </>
  );
}

export function TextRow({ title, detail, value, icon, color, ...rest }: TextRowProps) {
  return (
    <Row
      label={spoken(title, detail, value)}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={value && <Text variant="strong">{value}</Text>}
      {...rest}
    >
      <RowText title={title} detail={detail} color={color} />
    </Row>
  );
}

/** A row that acts at once, as a button does, and does not lead to a screen. */
export function ActionRow({ onPress, ...rest }: TextRowProps) {
  return <TextRow color="tint" cue={null} {...rest} {...useTapGuard(onPress)} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  stacked: { alignItems: 'flex-start', gap: space.s },
  main: { gap: space.xs / 2 },
  flexible: { flex: 1 },
  wide: { alignSelf: 'stretch' },
  start: { alignItems: 'flex-start', maxWidth: '100%' },
  end: { alignItems: 'flex-end', maxWidth: '60%' },
});
