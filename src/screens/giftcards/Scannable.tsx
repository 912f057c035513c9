import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { scannable } from '../../utils/barcode';

const BAR_HEIGHT = 88;
const MAX_WIDTH = 400;
const MAX_SQUARE = 260;

/** Black on white in the dark look too, and each module a whole number of pixels, as scanners need. */
export function Scannable({ code }: { code: string }) {
  const styles = useStyles();
  const { t } = useWords();
  const { columns, rows, quiet, runs } = useMemo(() => scannable(code), [code]);
  const { width, scale: pixels } = useWindowDimensions();
  const room = Math.min(width - 2 * space.l, rows > 1 ? MAX_SQUARE : MAX_WIDTH);
  const unit = Math.floor((room * pixels) / (columns + 2 * quiet)) / pixels;
  const height = rows > 1 ? unit : BAR_HEIGHT;
  return (
    <View accessible role="img" aria-label={t('cards.barcode')} style={styles.paper}>
      <View style={{ width: columns * unit, height: rows * height }}>
        {runs.map(({ row, from, length }) => (
          <View
            key={`${row} ${from}`}
            style={[
              styles.ink,
              { top: row * height, left: from * unit, width: length * unit, height },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(colors => ({
  paper: {
    alignItems: 'center',
    paddingVertical: space.xxl,
    borderRadius: radius.group,
    backgroundColor: colors.logoGround,
  },
  ink: { position: 'absolute', backgroundColor: colors.bars },
}));
