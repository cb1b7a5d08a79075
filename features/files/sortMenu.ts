import type { GlyphName } from '@/components/Glyph';
import { presentMenu } from '@/components/overlay';
import { saveSetting } from '@/components/saveSetting';
import { useSettings, type SortBy } from '@/services';

const SORT_ORDERS: { sortBy: SortBy; title: string; glyph: GlyphName }[] = [
  { sortBy: 'date', title: 'Date (newest first)', glyph: 'calendar-outline' },
  { sortBy: 'name', title: 'Name (A to Z)', glyph: 'text-outline' },
  { sortBy: 'size', title: 'Size (largest first)', glyph: 'server-outline' },
];

export function presentSortMenu(): void {
  const entries = SORT_ORDERS.map(({ sortBy, ...look }) => ({
    ...look,
    current: sortBy === useSettings.getState().sortBy,
    act: () => saveSetting({ sortBy }),
  }));
  presentMenu({ title: 'Sort by' }, [entries]);
}
