/**
 * Makes the space before each of `spacedMarks` a no-break one, and drops it before other marks.
 * French also has a plural form for millions, which here reads the same as the usual plural.
 */
export function typesetFrench(messages: Record<string, string>, spacedMarks: string) {
  const typeset: Record<string, string> = {};
  for (const [key, message] of Object.entries(messages)) {
    const text = message.replace(/ ([:%;!?])/g, (_, mark: string) =>
      spacedMarks.includes(mark) ? `\u00a0${mark}` : mark,
    );
    typeset[key] = text;
    if (key.endsWith('_other')) typeset[key.replace(/other$/, 'many')] = text;
  }
  return typeset;
}
