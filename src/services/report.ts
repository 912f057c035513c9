/** Where an error that nothing expected goes. Its message may hold a code, so only development shows it. */
export function reportError(error: unknown): void {
  if (__DEV__) console.error(error);
}
