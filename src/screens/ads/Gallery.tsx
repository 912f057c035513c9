import { useState } from 'react';
import { View } from 'react-native';
import { thumbnailOf } from '../../../contract/photos.rules';
import { Photo } from '../../components/Photo';
import { PictureViewer } from '../../components/PictureViewer';
import { radius, size, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';

export function Gallery({ urls }: { urls: string[] }) {
  const styles = useStyles();
  const { t } = useWords();
  const [chosen, choose] = useState(0);
  const [isOpen, setOpen] = useState(false);
  const shown = Math.min(chosen, urls.length - 1);
  const nameOf = (at: number) => t('photo.nth', { place: at + 1, total: urls.length });
  return (
    <View style={styles.gallery}>
      <Touchable label={t('viewer.larger')} onPress={() => setOpen(true)}>
        <Photo url={urls[shown] ?? ''} label={nameOf(shown)} isWhole style={styles.large} />
      </Touchable>
      {isOpen && (
        <PictureViewer urls={urls} first={shown} nameOf={nameOf} onClose={() => setOpen(false)} />
      )}
      {urls.length > 1 && (
        <View role="radiogroup" aria-label={t('ad.photos')} style={styles.strip}>
          {urls.map((url, at) => (
            <Touchable
              key={url}
              role="radio"
              aria-checked={at === shown}
              label={nameOf(at)}
              onPress={() => choose(at)}
              style={[styles.choice, at === shown && styles.chosen]}
            >
              <Photo url={thumbnailOf(url)} style={styles.small} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  gallery: { gap: space.s },
  large: { aspectRatio: 4 / 3, borderRadius: radius.group },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  choice: { padding: 2, borderWidth: 2, borderColor: colors.ground, borderRadius: space.s + 2 },
  chosen: { borderColor: colors.tint },
  small: { width: size.target, height: size.target, borderRadius: radius.small },
}));
