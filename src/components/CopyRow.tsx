import { StyleSheet } from 'react-native';
import { spoken } from '../utils/format';
import { Row } from './Row';
import { Text } from './Text';
import { useWords } from './useWords';

export function CopyRow({
  name,
  text,
  onCopy,
}: {
  name: string;
  text: string;
  onCopy: () => void;
}) {
  const { t } = useWords();
  return (
    <Row
      label={spoken(name, text, t('common.copy'))}
      cue="copy"
      cueLabel={t('common.copy')}
      onPress={onCopy}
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
