import { Component, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { cacheDistrusted } from '../redux/reads/persist';
import { reportError } from '../services/report';
import { Page } from './Page';
import { MessageView } from './states';
import { useWords } from './useWords';

interface Props {
  /** Puts the message in a frame, which may have a way back. */
  frame: (message: ReactNode) => ReactNode;
  children: ReactNode;
}

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const retry = () => {
    dispatch(cacheDistrusted());
    onRetry();
  };
  return (
    <Page>
      <MessageView
        icon="alert-triangle"
        title={t('error.crashTitle')}
        hint={t('error.crashHint')}
        action={{ label: t('common.retry'), onPress: retry }}
        isAlone
      />
    </Page>
  );
}

/** Keeps an error in drawing to the part that threw it. */
export class Boundary extends Component<Props> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override componentDidCatch = reportError;

  override render() {
    const { frame, children } = this.props;
    return this.state.hasCrashed
      ? frame(<Crashed onRetry={() => this.setState({ hasCrashed: false })} />)
      : children;
  }
}
