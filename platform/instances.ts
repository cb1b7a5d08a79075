import type { Instances } from './contracts';
import { INSTANCE_ID } from './paths';

let lastWork: Promise<unknown> = Promise.resolve();

export const instances: Instances = {
  listLive: async () => [INSTANCE_ID],
  runExclusively(work) {
    const result = lastWork.then(work);
    lastWork = result.catch(() => undefined);
    return result;
  },
  watchStoredValues: () => undefined,
};
