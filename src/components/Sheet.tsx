import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Failure } from '../services/failure';
import { Button } from './Button';
import { FailureNotice, News } from './Notice';
import { Text } from './Text';
import { radius, space } from './theme';
import { themed } from './useTheme';
import { useWords } from './useWords';

/** A sheet covers the banner and the toast that would say so. */
export function SheetFailure({ failure }: { failure: Failure | undefined }) {
  const { t } = useWords();
  if (failure?.kind === 'offline')
    return <News tone="waiting" icon="wifi-off" text={t('error.offline')} />;
  return <FailureNotice failure={failure} />;
}

interface Props {
  title: string;
  /** Where "Cancel" would be misread. */
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A few choices at the foot of the screen. It is open while it is drawn. */
export function Sheet({ title, closeLabel, onClose, children }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top + space.xxl }]}>
        <Pressable
          aria-label={t('common.cancel')}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          tabIndex={0}
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.l }]}
        >
          <Text variant="section" heading={2}>
            {title}
          </Text>
          {children}
          <Button look="secondary" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themed(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexGrow: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  content: { gap: space.l, padding: space.l },
}));
