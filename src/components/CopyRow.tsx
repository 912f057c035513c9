import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { copyRequested } from '../redux/intents';
import type { MessageKey } from '../services/i18n';
import { spoken } from '../utils/format';
import { Row } from './Row';
import { Text } from './Text';
import { useWords } from './useWords';

export function CopyRow({ name, text, toast }: { name: string; text: string; toast: MessageKey }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  return (
    <Row
      label={spoken(name, text, t('common.copy'))}
      cue="copy"
      cueLabel={t('common.copy')}
      onPress={() => dispatch(copyRequested({ text, toast }))}
    >
      <Text variant="detail" color="muted">
        {name}
      </Text>
      <Text variant="strong" style={styles.code}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1, fontVariant: ['tabular-nums'] } });
