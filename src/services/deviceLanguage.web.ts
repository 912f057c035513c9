export const deviceLanguages = () => navigator.languages;

export function declareLanguage(locale: string): void {
  document.documentElement.lang = locale;
}
