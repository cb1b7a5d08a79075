/** What a reader sees as one character: a flag, or a base with its marks and joined emoji. Hermes has no Segmenter. */
const CHARACTER = /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

/** The longest start of `text` that measures at most `limit` and splits no character. */
export function cutText(text: string, limit: number, measure = (part: string): number => part.length): string {
  if (measure(text) <= limit) return text;
  let kept = '';
  for (const character of text.match(CHARACTER) ?? []) {
    if (measure(kept + character) > limit) break;
    kept += character;
  }
  return kept;
}
