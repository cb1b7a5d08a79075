const TAB_STOP = 4;
const LINE_END = /\r\n|[\n\r\v\u0085\u2028\u2029]/;
/** Marks with no shape, which pasted text often carries: soft hyphens, joiners, direction marks, variation selectors. */
const INVISIBLE = /[\ufe00-\ufe0f]|\u200d|[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const WORD_AND_SPACES = /[^ -]*-* */g;
const LETTER_AND_MARKS = /[^][\u0300-\u036f\udc00-\udfff]*/g;

/** Pasted text as pages (split at form feeds) of paragraphs, with tabs turned into spaces. */
export function toParagraphs(text: string): string[][] {
  return text
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .split('\f')
    .map((page) => page.split(LINE_END).map(expandTabs));
}

function expandTabs(paragraph: string): string {
  return paragraph.split('\t').reduce((line, cell) => line + ' '.repeat(TAB_STOP - (line.length % TAB_STOP)) + cell);
}

/** Breaks after spaces and hyphens, and within a word only if it is wider than a line. */
export function breakIntoLines(paragraph: string, maxWidth: number, widthOf: (text: string) => number): string[] {
  const lines: string[] = [];
  let line = '';
  let width = 0;
  const place = (piece: string): void => {
    if (line !== '' && width + widthOf(piece.trimEnd()) > maxWidth && piece.trim() !== '') {
      lines.push(line.trimEnd());
      line = '';
      width = 0;
    }
    line += piece;
    width += widthOf(piece);
  };
  for (const word of paragraph.match(WORD_AND_SPACES) ?? []) {
    if (widthOf(word.trimEnd()) <= maxWidth) place(word);
    else word.match(LETTER_AND_MARKS)?.forEach(place);
  }
  return [...lines, line.trimEnd()];
}
