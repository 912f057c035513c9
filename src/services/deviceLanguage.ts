import { getLocales } from 'react-native-localize';

export const deviceLanguages = (): readonly string[] =>
  getLocales().map(locale => locale.languageTag);

/** Tells the platform which language is on screen. Only a browser asks. */
export const declareLanguage: (locale: string) => void = () => undefined;
