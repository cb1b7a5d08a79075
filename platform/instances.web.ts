import type { Instances } from './contracts';
import { INSTANCE_ID } from './paths';

const LIVE_LOCK_PREFIX = 'pagefold.instance.';

// The browser lets go of this lock when the tab closes or crashes. Insecure pages have no locks, and no storage.
void navigator.locks?.request(LIVE_LOCK_PREFIX + INSTANCE_ID, () => new Promise(() => undefined));

export const instances: Instances = {
  async listLive() {
    const { held = [] } = await navigator.locks.query();
    const names = held.map((lock) => lock.name ?? '').filter((name) => name.startsWith(LIVE_LOCK_PREFIX));
    return [INSTANCE_ID, ...names.map((name) => name.slice(LIVE_LOCK_PREFIX.length))];
  },
  runExclusively: async (work) => await navigator.locks.request('pagefold.library', work),
  watchStoredValues(listener) {
    window.addEventListener('storage', ({ key, newValue }) => key !== null && listener(key, newValue));
  },
};
