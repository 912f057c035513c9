import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CopyRow } from '../../components/CopyRow';
import { Group } from '../../components/Group';
import { radius } from '../../components/theme';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { copyRequested } from '../../redux/device/saga';
import { useNow } from '../../redux/hooks';
import type { MessageKey } from '../../services/i18n';
import { cardHasExpired, type Card } from '../../utils/orders';
import { CardFace } from './CardFace';

interface Props {
  card: Card;
  isTitle?: boolean;
  /** Between the face and the code. */
  picture?: ReactNode;
  lastRow?: ReactNode;
}

export function OwnCard({ card, isTitle, picture, lastRow }: Props) {
  const styles = useStyles();
  const { t, day } = useWords();
  const dispatch = useDispatch();
  const copy = (text: string, toast: MessageKey) => () => dispatch(copyRequested({ text, toast }));
  const validity = cardHasExpired(card, useNow()) ? 'cards.expiredOn' : 'cards.validThrough';
  const { code, pin, usedAt } = card;
  return (
    <View style={styles.card}>
      <CardFace
        brand={card}
        denomination={card.denomination}
        detail={
          usedAt
            ? t('cards.usedOn', { date: day(usedAt) })
            : t(validity, { date: day(card.expiresOn) })
        }
        isTitle={isTitle}
        style={styles.face}
      />
      {picture}
      <Group>
        <CopyRow name={t('cards.code')} text={code} onCopy={copy(code, 'toast.codeCopied')} />
        {pin !== null && (
          <CopyRow name={t('cards.pin')} text={pin} onCopy={copy(pin, 'toast.pinCopied')} />
        )}
        {lastRow}
      </Group>
    </View>
  );
}

const useStyles = themed(colors => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  face: { borderRadius: 0 },
}));
