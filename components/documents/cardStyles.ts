import { GUTTER, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

/** The card that a file sits in, in every list. */
export const useCardStyles = paletteStyles((palette) => ({
  list: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  spaced: { marginBottom: SPACE.sm },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 12, paddingVertical: 9 },
  tick: { paddingRight: 12 },
}));
