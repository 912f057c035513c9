import { useState } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Photo } from './Photo';
import { Text } from './Text';
import { space } from './theme';
import { themed } from './useTheme';
import { useWords } from './useWords';

const MAX_ZOOM = 4;

interface Props {
  urls: string[];
  first: number;
  nameOf: (at: number) => string;
  onClose: () => void;
}

/** Pictures one at a time, as large as the screen or larger. It is open while it is drawn. */
export function PictureViewer({ urls, first, nameOf, onClose }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState({ width, height });
  const [view, setView] = useState({ at: first, zoom: 1 });
  const [at, zoom] = [Math.min(view.at, urls.length - 1), view.zoom];
  const turn = (by: number) => () => setView({ at: at + by, zoom: 1 });
  const scale = (by: number) => () => setView({ at, zoom: zoom + by });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={nameOf(at)}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[styles.bar, styles.heading]}>
          <Text variant="strong" heading={1}>
            {nameOf(at)}
          </Text>
          <IconButton label={t('common.dismiss')} icon="x" onPress={onClose} />
        </View>
        <ScrollView
          key={at}
          tabIndex={0}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <ScrollView horizontal tabIndex={0}>
            <Photo
              url={urls[at] ?? ''}
              label={nameOf(at)}
              isWhole
              style={{ width: frame.width * zoom, height: frame.height * zoom }}
            />
          </ScrollView>
        </ScrollView>
        <View style={styles.bar}>
          <IconButton
            label={t('viewer.previous')}
            icon="chevron-left"
            disabled={at === 0}
            onPress={turn(-1)}
          />
          <IconButton
            label={t('viewer.smaller')}
            icon="zoom-out"
            disabled={zoom === 1}
            onPress={scale(-1)}
          />
          <IconButton
            label={t('viewer.larger')}
            icon="zoom-in"
            disabled={zoom === MAX_ZOOM}
            onPress={scale(1)}
          />
          <IconButton
            label={t('viewer.next')}
            icon="chevron-right"
            disabled={at === urls.length - 1}
            onPress={turn(1)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themed(colors => ({
  viewer: { flex: 1, backgroundColor: colors.ground },
  frame: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
  },
  heading: { paddingStart: space.l },
}));
