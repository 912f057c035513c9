/** What keyboards and pasting do to text, undone. */

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The zero of each set of digits: Arabic, Persian, then India's scripts from Devanagari to Malayalam. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

function asciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(each => code >= each && code < each + 10);
  return zero === undefined ? character : String(code - zero);
}

/** Full-width forms, curly apostrophes and other scripts' digits become ASCII, and invisible marks go. */
export function asMeant(typed: string): string {
  return typed
    .replace(/[‘’ʼ´]/g, "'")
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u0d6f]/g, asciiDigit);
}
