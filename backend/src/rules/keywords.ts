const UNSPACED =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}';
/** A word of a script that uses spaces, or any other single visible character. */
const TOKEN = new RegExp(`(?:(?![${UNSPACED}])[\\p{L}\\p{N}\\p{M}])+|\\S`, 'gu');
/** Variation selectors, skin tones and direction marks, which do not change what was said. */
const DECORATION = /\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}/gu;

/** Text as space-delimited tokens, so that a whole-word match is a substring test. */
export function toMatchable(text: string): string {
  const plain = text
    .replace(DECORATION, '')
    .normalize('NFKC')
    .replace(/İ/g, 'i')
    .replace(/’/g, "'");
  return ` ${(plain.toUpperCase().toLowerCase().match(TOKEN) ?? []).join(' ')} `;
}

/** Whether a keyword stands in a text as whole words. Both come from `toMatchable`. */
export function hasKeyword(text: string, keyword: string): boolean {
  return keyword.trim() !== '' && text.includes(keyword);
}
