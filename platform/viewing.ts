import { VIEWER_ZOOM } from '@/constants/limits';
import { withoutIgnoredCharacters } from '@/engine/security/ignoredCharacters';

/** A cell that flies past in a scroll never starts to draw. */
export const THUMBNAIL_DELAY_MS = 80;
export const PAGE_GAP = 8;

export const clampZoom = (zoom: number): number => Math.min(VIEWER_ZOOM.max, Math.max(VIEWER_ZOOM.min, zoom));

/** The renderers take a password as it is, but AES-256 files are locked with its normalised form. */
export function passwordForms(password = ''): string[] {
  const normalised = withoutIgnoredCharacters(password);
  return [...new Set([password, normalised.normalize('NFKC'), password.normalize('NFC')])];
}
