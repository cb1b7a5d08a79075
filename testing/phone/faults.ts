import { appFiles, device, kill, resetDevice } from './device';
import { launch, type Services } from './launch';

/** Every row has its whole file, every file has its row, and nothing else is stored. */
export function expectTidy(app: Services): void {
  const documents = app.allDocuments();
  expect(appFiles().sort()).toEqual(documents.map(({ uri }) => uri).sort());
  expect([...device.values.keys()].filter((key) => key.includes('.document.'))).toHaveLength(documents.length);
  for (const document of documents) expect(storedBytes(document)).toHaveLength(document.sizeBytes);
  expect(device.openHandles).toBe(0);
}

export function storedBytes({ uri }: { uri: string }): Uint8Array {
  return device.disk.read(device.disk.filesUnder(device.container).find((path) => path.endsWith(uri)) ?? uri);
}

interface Scenario<T> {
  prepare(app: Services): Promise<T>;
  act(app: Services, prepared: T): Promise<unknown>;
  /** Runs on the next launch. */
  check(app: Services, prepared: T): Promise<void>;
}

/** Runs the scenario once for each native call that it makes, with the fault at that call. Resolves to those calls. */
export async function faultEachCall<T>(fault: 'error' | 'kill', scenario: Scenario<T>): Promise<Set<string>> {
  const faultedCalls = new Set<string>();
  for (let target = 0; ; target++) {
    resetDevice();
    const app = await launch();
    const prepared = await scenario.prepare(app);
    let count = 0;
    device.beforeCall = (call) => {
      if (count++ !== target) return;
      faultedCalls.add(call);
      if (fault === 'error') throw new Error('EIO (I/O error)');
      kill();
    };
    await scenario.act(app, prepared).catch(() => undefined);
    const relaunched = await launch();
    expectTidy(relaunched);
    await scenario.check(relaunched, prepared);
    if (count <= target) return faultedCalls;
  }
}
