import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { askForCamera, CameraView } from '../services/scanner';
import type { CameraAnswer } from '../services/scannerTypes';
import { Notice } from './Notice';
import { Footnote } from './Page';
import { radius, space } from './theme';
import { themed } from './useTheme';
import { useWords } from './useWords';

const HEIGHT = 240;

/** The camera's view, which asks for the camera as it appears, or why there is none. */
export function Scanner({ onCodes }: { onCodes: (codes: string[]) => void }) {
  const styles = useStyles();
  const { t } = useWords();
  const isFocused = useIsFocused();
  const [answer, setAnswer] = useState<CameraAnswer>();
  useEffect(() => {
    if (!answer) askForCamera().then(setAnswer, () => setAnswer('missing'));
  }, [answer]);

  if (answer && answer !== 'granted') {
    const action = { label: t('common.retry'), onPress: () => setAnswer(undefined) };
    return (
      <Notice
        tone="muted"
        icon="camera-off"
        text={t(`scan.${answer}`)}
        hint={t('scan.otherWays')}
        action={action}
      />
    );
  }
  return (
    <View style={styles.scanner}>
      <View aria-hidden style={styles.frame}>
        {answer && isFocused && (
          <CameraView height={HEIGHT} onCodes={onCodes} onFailure={() => setAnswer('missing')} />
        )}
        <View style={styles.sight} />
      </View>
      <Footnote>{t('scan.aim')}</Footnote>
    </View>
  );
}

const useStyles = themed(colors => ({
  scanner: { gap: space.s },
  frame: {
    height: HEIGHT,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.bars,
  },
  sight: {
    position: 'absolute',
    inset: space.xxl,
    borderWidth: 2,
    borderRadius: radius.group,
    borderColor: colors.inverse,
  },
}));
