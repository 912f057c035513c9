import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import type { Message, Thread } from '../../../contract/chat';
import { Button, IconButton } from '../../components/Button';
import { ContentMenu } from '../../components/ContentMenu';
import { FailureNotice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { useAgo } from '../../components/useAgo';
import { useAnnouncement } from '../../components/useAnnouncement';
import { themed } from '../../components/useTheme';
import { useWords } from '../../components/useWords';
import { sendRequested, unsentDropped, type Outgoing } from '../../redux/chat/slice';
import { useIsReadOnly } from '../../redux/hooks';
import { useWrite } from '../../redux/writes/useWrite';

const OFFER_LOOKS = {
  open: { tone: 'waiting', icon: 'clock' },
  accepted: { tone: 'good', icon: 'check' },
  declined: { tone: 'muted', icon: 'x' },
} as const;

interface BubbleProps {
  isOwn: boolean;
  foot: string;
  hasFailed?: boolean;
  beside?: ReactNode;
  children: ReactNode;
}

function Bubble({ isOwn, foot, hasFailed, beside, children }: BubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <View style={[styles.bubble, isOwn && styles.own]}>
        {children}
        <Text variant="tag" color={hasFailed ? 'bad' : 'muted'}>
          {foot}
        </Text>
      </View>
      {beside}
    </View>
  );
}

function OfferCard({ message, mayAnswer }: { message: Message; mayAnswer: boolean }) {
  const styles = useStyles();
  const { t, rupees } = useWords();
  const [accept, decline] = [
    useWrite('POST /messages/:id/accept'),
    useWrite('POST /messages/:id/decline'),
  ];
  const input = { params: { id: message.id } };
  const status = message.offerStatus ?? 'declined';
  const isBusy = accept.isBusy || decline.isBusy;
  return (
    <View style={styles.offer}>
      <Text variant="strong">
        {t('chat.offerOf', { amount: rupees(message.offerAmount ?? 0) })}
      </Text>
      <View style={styles.row}>
        <Tag {...OFFER_LOOKS[status]} text={t(`chat.${message.replaced ? 'replaced' : status}`)} />
      </View>
      {status !== 'accepted' && (
        <FailureNotice
          failure={accept.failure ?? (status === 'open' ? decline.failure : undefined)}
        />
      )}
      {status === 'open' && mayAnswer && (
        <View style={styles.row}>
          <Button
            label={t('chat.accept')}
            disabled={isBusy}
            isBusy={accept.isBusy}
            onPress={() => void accept.send(input)}
          />
          <Button
            look="secondary"
            label={t('chat.decline')}
            disabled={isBusy}
            isBusy={decline.isBusy}
            onPress={() => void decline.send(input)}
          />
        </View>
      )}
    </View>
  );
}

export function MessageBubble({
  message,
  thread: { other, canWrite },
}: {
  message: Message;
  thread: Thread;
}) {
  const { t } = useWords();
  const when = useAgo(message.createdAt);
  const isReadOnly = useIsReadOnly();
  const author = message.senderId === other?.id ? other : undefined;
  return (
    <Bubble
      isOwn={!author}
      foot={author ? when : `${t('chat.sent')} · ${when}`}
      beside={author && <ContentMenu type="message" content={{ id: message.id, author }} />}
    >
      {message.kind === 'offer' ? (
        <OfferCard message={message} mayAnswer={Boolean(author) && canWrite && !isReadOnly} />
      ) : (
        <Text selectable>{message.body}</Text>
      )}
    </Bubble>
  );
}

export function UnsentBubble({ unsent }: { unsent: Outgoing }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { hasFailed } = unsent;
  useAnnouncement(hasFailed ? t('chat.failed') : undefined);
  const choices = (
    <>
      <IconButton
        label={t('chat.again')}
        icon="rotate-cw"
        onPress={() => dispatch(sendRequested(unsent))}
      />
      <IconButton
        label={t('chat.discard')}
        icon="trash-2"
        color="muted"
        onPress={() => dispatch(unsentDropped(unsent.key))}
      />
    </>
  );
  return (
    <Bubble
      isOwn
      hasFailed={hasFailed}
      foot={t(hasFailed ? 'chat.failed' : 'chat.sending')}
      beside={hasFailed && choices}
    >
      <Text selectable>{unsent.body}</Text>
    </Bubble>
  );
}

const useStyles = themed(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', marginVertical: space.xs },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  own: { backgroundColor: colors.tintWash },
  offer: { gap: space.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
}));
