import { Linking } from 'react-native';

/** The phone's own page for this app, where a refused permission can be given. */
export const openSystemSettings = (): Promise<void> => Linking.openSettings();
