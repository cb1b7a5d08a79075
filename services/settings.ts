import * as z from 'zod/mini';
import { create } from 'zustand';

import { openTable } from './records';

const settingsSchema = z.object({
  defaultPageSize: z.enum(['A4', 'Letter']),
  keepOriginals: z.boolean(),
  sortBy: z.enum(['date', 'name', 'size']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SortBy = Settings['sortBy'];

const DEFAULT_SETTINGS: Settings = { defaultPageSize: 'A4', keepOriginals: true, sortBy: 'date' };
const SETTINGS_ID = 'all';
const table = openTable('settings', settingsSchema, () => SETTINGS_ID);

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function restoreSettings(): Promise<void> {
  table.watch((_id, settings) => useSettings.setState(settings ?? DEFAULT_SETTINGS));
  useSettings.setState((await table.read(SETTINGS_ID)) ?? DEFAULT_SETTINGS);
}

/** Shows at once. If it cannot be saved, it is taken back and the call rejects. */
export async function updateSettings(change: Partial<Settings>): Promise<void> {
  const before = useSettings.getState();
  useSettings.setState(change);
  try {
    await table.write([useSettings.getState()]);
  } catch (error) {
    useSettings.setState(before);
    throw error;
  }
}
