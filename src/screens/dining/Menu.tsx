import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/Group';
import { Photo } from '../../components/Photo';
import { PictureViewer } from '../../components/PictureViewer';
import { Strip } from '../../components/Strip';
import { radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../components/useWords';

export function Menu({ urls }: { urls: string[] }) {
  const { t } = useWords();
  const [opened, open] = useState<number>();
  const nameOf = (at: number) => t('dining.menuPage', { place: at + 1, total: urls.length });
  if (urls.length === 0) return null;
  return (
    <View style={styles.menu}>
      <SectionTitle>{t('dining.menu')}</SectionTitle>
      <Strip>
        {urls.map((url, at) => (
          <Touchable key={url} label={nameOf(at)} onPress={() => open(at)}>
            <Photo url={url} style={styles.page} />
          </Touchable>
        ))}
      </Strip>
      {opened !== undefined && (
        <PictureViewer urls={urls} first={opened} nameOf={nameOf} onClose={() => open(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { gap: space.s },
  page: { width: 114, height: 152, borderRadius: radius.group },
});
