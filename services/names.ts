import { NAME_FORBIDDEN_CHARACTERS, NAME_MAX_LENGTH } from '@/constants/limits';
import { cutText } from '@/platform/cutText';

const UNNAMED = 'Untitled';
/** Well short of where a suffix could cut into a name. */
const STEM_LENGTH = 64;
const FORBIDDEN = new RegExp(`[${NAME_FORBIDDEN_CHARACTERS.replace('\\', '\\\\')}]`, 'g');
/** Controls, and the marks that reorder text so that a name reads as another. */
const INVISIBLE = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069\ufeff]+/g;
const HALF_CHARACTER = /[\ud800-\udfff]/gu;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', æ: 'ae', œ: 'oe' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Turns any file name or typed text into a Document's name, without ".pdf". */
export function cleanName(raw: string): string {
  const name = raw
    .replace(HALF_CHARACTER, '')
    .replace(INVISIBLE, ' ')
    .replace(FORBIDDEN, '_')
    .normalize('NFC')
    .trim()
    .replace(/(\s*\.pdf)+$/i, '');
  return /^[\s.]*$/.test(name) ? UNNAMED : withSuffix(name, '');
}

/** Shortens the name, never the suffix, to stay within the limit. */
export function withSuffix(name: string, suffix: string): string {
  return (cutText(name, NAME_MAX_LENGTH - suffix.length).trimEnd() || UNNAMED) + suffix;
}

/** Names with the same key clash. */
export function clashKey(name: string): string {
  // Going through upper case joins forms such as σ and ς.
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

/** The first of "name", "name (2)", "name (3)"… whose clash key is not taken. */
export function firstFreeName(name: string, suffix: string, takenKeys: Pick<Set<string>, 'has'>): string {
  for (let copy = 1; ; copy++) {
    const candidate = withSuffix(name, copy === 1 ? suffix : `${suffix} (${copy})`);
    if (!takenKeys.has(clashKey(candidate))) return candidate;
  }
}

/** Whether a file called `name` could have been stored as `storedName`. */
export function isStoredFormOf(storedName: string, name: string): boolean {
  const copySuffix = / \(\d+\)$/.exec(storedName)?.[0] ?? '';
  return [name, withSuffix(name, copySuffix)].some((form) => clashKey(form) === clashKey(storedName));
}

/** The same for a name and every stored form of it, and quick to compare. */
export function stemKey(name: string): string {
  return clashKey(
    name
      .replace(/( \(\d+\))+$/, '')
      .slice(0, STEM_LENGTH)
      .trimEnd(),
  );
}

/** Drops case and accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);
}

/** Compared with `<`, these keys put 4 before 14. Intl.Collator would cross into Java for each pair on Android. */
export function naturalKey(text: string): string {
  return foldForSearch(text).replace(/0*(\d+)/g, (_run, digits: string) => {
    return String(digits.length).padStart(3, '0') + digits;
  });
}

export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** "Merged_YYYYMMDD_HHmm", in local time. */
export function defaultMergeName(now: Date = new Date()): string {
  return `Merged_${timeStamp(now)}`;
}

export function timeStamp(date: Date): string {
  const two = (value: number) => String(value).padStart(2, '0');
  const day = `${date.getFullYear()}${two(date.getMonth() + 1)}${two(date.getDate())}`;
  return `${day}_${two(date.getHours())}${two(date.getMinutes())}`;
}
