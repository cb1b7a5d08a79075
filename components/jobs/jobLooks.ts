import type { Job } from '@/services';

import type { ToolRoute } from '../toolCatalog';

interface JobLook {
  name: string;
  doing: string;
  done: string;
  tool: ToolRoute | 'TextPage';
}

export const JOB_LOOKS: Record<Job['type'], JobLook> = {
  merge: { name: 'Merge', doing: 'Merging', done: 'Your PDFs are merged', tool: 'Merge' },
  split: { name: 'Split', doing: 'Splitting', done: 'Your PDF is split', tool: 'Split' },
  extract: { name: 'Extract', doing: 'Extracting', done: 'Your pages are extracted', tool: 'Split' },
  deletePages: { name: 'Delete pages', doing: 'Deleting pages', done: 'The pages are deleted', tool: 'DeletePages' },
  lock: { name: 'Lock', doing: 'Locking', done: 'Your copy is locked', tool: 'Lock' },
  unlock: { name: 'Unlock', doing: 'Unlocking', done: 'Your copy is unlocked', tool: 'Lock' },
  createText: { name: 'Text page', doing: 'Creating', done: 'Your text page is in Files', tool: 'TextPage' },
};
