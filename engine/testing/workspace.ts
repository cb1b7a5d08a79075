import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeHost } from '../../testing/nodeHost';
import { createPdfEngine } from '../pdfEngine';

export const engine = createPdfEngine(nodeHost);

const folder = mkdtempSync(join(tmpdir(), 'pagefold-'));
let count = 0;
afterAll(() => rmSync(folder, { recursive: true }));

export const newPath = (): string => join(folder, `${count++}.pdf`);
export const sample = (name: string): string => join(__dirname, '../../testing/samples', name);

export function saved(bytes: Uint8Array): string {
  const path = newPath();
  writeFileSync(path, bytes);
  return path;
}

export const merged = async (...paths: string[]): Promise<string> =>
  (
    await engine.merge(
      paths.map((path) => ({ path })),
      newPath(),
    )
  ).path;

export const extracted = async (path: string, pages: number[]): Promise<string> =>
  (await engine.pickPages({ path }, [{ path: newPath(), pages }]))[0].path;

export const without = async (path: string, pages: number[]): Promise<string> =>
  (await engine.deletePages({ path }, pages, newPath())).path;

/** An engine whose files live in memory, and which counts what it reads. */
export function memoryEngine(input: Uint8Array): { engine: typeof engine; bytesRead(): number } {
  let bytesRead = 0;
  const read = (position: number, length: number): Uint8Array => {
    bytesRead += length;
    return input.subarray(position, position + length);
  };
  const files: typeof nodeHost.files = {
    openSource: async () => ({ size: input.length, read, close() {} }),
    openSink: async () => ({ write() {}, close() {} }),
    remove: async () => {},
  };
  return { engine: createPdfEngine({ ...nodeHost, files }), bytesRead: () => bytesRead };
}
