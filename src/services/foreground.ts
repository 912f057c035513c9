import { AppState } from 'react-native';

export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') onReturn();
  });
  return () => subscription.remove();
}

export const isInForeground = (): boolean => AppState.currentState !== 'background';
