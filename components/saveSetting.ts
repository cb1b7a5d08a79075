import { updateSettings, type Settings } from '@/services';

import { storageProblem } from './problems';
import { toastProblem } from './toasts';

export function saveSetting(change: Partial<Settings>): void {
  updateSettings(change).catch((error) => toastProblem(storageProblem("The setting couldn't be saved", error)));
}

export const PAGE_SIZE_CHOICES = [
  { value: 'A4', title: 'A4' },
  { value: 'Letter', title: 'Letter' },
] as const;
