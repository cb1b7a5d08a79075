// The browser side of platform/, with no screens around it. e2e/platform.spec.ts bundles this into a bare page.
import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { watchArrivals } from '@/platform/arrivals';
import { cipher } from '@/platform/cipher';
import { fileStorage } from '@/platform/fileStorage';
import { instances } from '@/platform/instances';
import { PageThumbnail, usePageSource, Viewer } from '@/platform/pageRenderer';
import { SCRATCH_FOLDER } from '@/platform/paths';
import { pdfEngine } from '@/platform/pdfEngine';
import { picker } from '@/platform/picker';
import { shareStoredFile } from '@/platform/share';

import { runPlatformCase, type NamedBytes, type World } from './platformCases';

const toFile = ({ name, bytes }: NamedBytes) => new File([bytes as BlobPart], name);

function fileInFolder([path, bytes]: [string, Uint8Array]): File {
  const file = toFile({ name: path.slice(path.lastIndexOf('/') + 1), bytes });
  return Object.defineProperty(file, 'webkitRelativePath', { value: `Scans/${path}` });
}

/** Plays the user at the browser's own dialogs. */
function createWorld(): World {
  const answers: Parameters<World['answerPicker']>[0][] = [];
  const realNow = Date.now;
  let pickersOpened = 0;
  let shared: File;

  HTMLInputElement.prototype.click = function answer() {
    const next = answers.shift() ?? 'cancel';
    pickersOpened++;
    if (next === 'reject') throw new DOMException('Blocked', 'SecurityError');
    if (next === 'never') return;
    if (next !== 'cancel') {
      const files = Array.isArray(next) ? next.map(toFile) : Object.entries(next.folder).map(fileInFolder);
      Object.defineProperty(this, 'files', { value: files });
    }
    setTimeout(() => this.dispatchEvent(new Event(next === 'cancel' ? 'cancel' : 'change')));
  };
  navigator.canShare = () => true;
  navigator.share = async (data) => void ([shared] = data?.files ?? []);

  return {
    sample: async (file) => new Uint8Array(await (await fetch(`/samples/${file}`)).arrayBuffer()),
    answerPicker: (answer) => answers.push(answer),
    pickersOpened: () => pickersOpened,
    skipTime: (ms) => (Date.now = () => realNow() + ms),
    handOver(file) {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(toFile(file));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
    },
    lastShared: async () => ({ name: shared.name, bytes: new Uint8Array(await shared.arrayBuffer()) }),
  };
}

const PATH = 'shown.pdf';
const root = createRoot(document.body.appendChild(document.createElement('main')));

function ViewerScene({ password }: { password?: string }) {
  const [zoom, setZoom] = useState(1);
  const [status, setStatus] = useState('opening');
  return (
    <>
      <output>{status}</output>
      <Viewer
        path={PATH}
        password={password}
        zoom={zoom}
        onZoomChange={setZoom}
        onPageChange={(page, count) => setStatus(`${page} of ${count}`)}
        onError={() => setStatus('failed')}
        style={{ height: 700 }}
      />
    </>
  );
}

function CellScene({ page, password }: { page: number; password?: string }): ReactElement {
  return <PageThumbnail source={usePageSource(PATH, password)} page={page} width={200} height={280} />;
}

const harness = {
  runCase(name: string): Promise<unknown> {
    const twins = { fileStorage, picker, cipher, pdfEngine, instances, shareStoredFile, watchArrivals };
    return runPlatformCase(name, { ...twins, ...createWorld(), scratchFolder: SCRATCH_FOLDER });
  },
  async storePicked(): Promise<void> {
    const [file] = (await picker.chooseFiles(false)) ?? [];
    await file.copyTo(PATH, { signal: new AbortController().signal, onBytes: () => undefined });
  },
  async lockStored(password: string): Promise<void> {
    await fileStorage.move(PATH, 'plain.pdf');
    await pdfEngine.encrypt({ path: 'plain.pdf' }, password, PATH);
  },
  /** Cancels at the first sign of progress. */
  async cancelMerge(copies: number): Promise<unknown> {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const reason = await pdfEngine
      .merge(Array(copies).fill({ path: PATH }), 'out.pdf', options)
      .catch((error) => error.reason);
    return [reason, await fileStorage.list('')];
  },
  showViewer: (password?: string): void => root.render(<ViewerScene key={password} password={password} />),
  showCell: (page: number, password?: string): void => root.render(<CellScene page={page} password={password} />),
};

declare global {
  var platformHarness: typeof harness;
}

globalThis.platformHarness = harness;
