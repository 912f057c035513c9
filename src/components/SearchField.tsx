import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../contract/rules';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { textStyle, useLargeText } from './Text';
import { focusRing, radius, size, space, type } from './theme';
import { themed, useColors } from './useTheme';
import { useWords } from './useWords';

const PAUSE_MS = 250;

interface Props {
  label: string;
  initial?: string;
  autoFocus?: boolean;
  /** Called once typing pauses. It must keep its identity between renders. */
  onSearch: (query: string) => void;
}

export function SearchField({ label, initial = '', autoFocus, onSearch }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useWords();
  const [text, setText] = useState(initial);
  const [isFocused, setFocused] = useState(false);
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => () => search.cancel(), [search]);

  const change = (typed: string) => {
    setText(typed);
    search(typed.trim());
    if (typed === '') search.flush();
  };

  return (
    <View style={[styles.box, isFocused && focusRing(colors)]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useLargeText() ? t('common.search') : label}
        placeholderTextColor={colors.muted}
        value={text}
        autoFocus={autoFocus}
        onChangeText={change}
        onSubmitEditing={() => search.flush()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={type.body.maxScale}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { fontSize: textStyle('body').fontSize }]}
      />
      {text !== '' && (
        <IconButton label={t('common.clearSearch')} icon="x" onPress={() => change('')} />
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.m,
    borderRadius: radius.group,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: space.s,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
