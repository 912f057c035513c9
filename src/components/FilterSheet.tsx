import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import ModalBox from 'react-native-modalbox';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../services/accessibility';
import { Button, IconButton } from './Button';
import { Page } from './Page';
import { Text } from './Text';
import { radius, space } from './theme';
import { themed } from './useTheme';
import { useWords } from './useWords';

const TALLEST = 760;

interface Props {
  onApply: () => void;
  onClear: () => void;
  onClose: () => void;
  /** Fields go first, where the keyboard does not reach. */
  children: ReactNode;
}

/** It is open while it is drawn. */
export function FilterSheet({ onApply, onClear, onClose, children }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.min(TALLEST, useWindowDimensions().height - top - space.xxl);
  const actions = (
    <View style={styles.actions}>
      <Button look="secondary" label={t('filter.clear')} onPress={onClear} />
      <View style={styles.main}>
        <Button label={t('filter.apply')} onPress={onApply} />
      </View>
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('filter.title')}
      onRequestClose={onClose}
    >
      <ModalBox
        isOpen
        position="bottom"
        // A swipe would fight the list inside.
        swipeToClose={false}
        animationDuration={useReducedMotion() ? 0 : 200}
        keyboardTopOffset={top}
        onClosed={onClose}
        style={StyleSheet.flatten([styles.sheet, { height, paddingBottom: bottom }])}
      >
        <View style={styles.heading}>
          <Text variant="section" heading={2}>
            {t('filter.title')}
          </Text>
          <IconButton label={t('common.cancel')} icon="x" onPress={onClose} />
        </View>
        <Page actions={actions}>{children}</Page>
      </ModalBox>
    </Modal>
  );
}

const useStyles = themed(colors => ({
  sheet: {
    maxWidth: 480,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.s,
    paddingStart: space.l,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  main: { flexGrow: 1, maxWidth: '100%' },
}));
