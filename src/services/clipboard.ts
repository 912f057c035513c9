import Clipboard from '@react-native-clipboard/clipboard';

/** Rejects when the device refuses. */
export const copyText = (text: string): Promise<void> =>
  Promise.resolve(text).then(Clipboard.setString);
