// One list of cases for both sides of each contract: platform/twins.test.ts runs it for phones, and
// e2e/platform.spec.ts in Chromium.
import type { Cipher, PdfEngine } from '@/engine/contract';
import type {
  FileStorage,
  IncomingFile,
  Instances,
  Picker,
  ShareStoredFile,
  WatchArrivals,
} from '@/platform/contracts';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export interface Twins {
  fileStorage: FileStorage;
  picker: Picker;
  cipher: Cipher;
  pdfEngine: PdfEngine;
  instances: Instances;
  shareStoredFile: ShareStoredFile;
  watchArrivals: WatchArrivals;
  scratchFolder: string;
}

/** What the user and the system do. */
export interface World {
  sample(file: string): Promise<Uint8Array>;
  answerPicker(answer: NamedBytes[] | { folder: Record<string, Uint8Array> } | 'cancel' | 'reject' | 'never'): void;
  pickersOpened(): number;
  skipTime(ms: number): void;
  handOver(file: NamedBytes): void;
  lastShared(): Promise<NamedBytes>;
}

type Context = Twins & World;

const text = (value: string) => Uint8Array.from(value, (character) => character.charCodeAt(0));
const hex = (bytes: Uint8Array) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
const fromHex = (digits: string) => Uint8Array.from(digits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
const filler = (length: number) => new Uint8Array(length).map((_, index) => index * 31);
const neverAborted = () => new AbortController().signal;
const reasonOf = (work: Promise<unknown>) =>
  work.then(
    () => 'no error',
    (error: { reason: string }) => error.reason,
  );

async function pickOne(context: Context, bytes: Uint8Array, name = 'file.pdf'): Promise<IncomingFile> {
  context.answerPicker([{ name, bytes }]);
  return ((await context.picker.chooseFiles(true)) ?? [])[0];
}

const copy = (file: IncomingFile, path: string) =>
  file.copyTo(path, { signal: neverAborted(), onBytes: () => undefined });

async function store(context: Context, path: string, bytes: Uint8Array): Promise<string> {
  await copy(await pickOne(context, bytes), path);
  return path;
}

export interface PlatformCase {
  name: string;
  run(context: Context): Promise<unknown>;
  expected: unknown;
}

const storageCases: PlatformCase[] = [
  {
    name: 'storage moves, lists, describes and removes',
    async run(context) {
      const { fileStorage } = context;
      await fileStorage.prepareFolder('work/inner');
      await fileStorage.move(await store(context, 'work/a', text('hello')), 'work/inner/b');
      const listed = [await fileStorage.list('work'), await fileStorage.list('work/inner')];
      const { size } = await fileStorage.describe('work/inner/b');
      await fileStorage.remove('work/inner');
      await fileStorage.remove('work/inner/never-there');
      return { listed, size, left: await fileStorage.list('work'), hasRoom: (await fileStorage.freeBytes()) > 1e6 };
    },
    expected: { listed: [['inner'], ['b']], size: 5, left: [], hasRoom: true },
  },
  {
    name: 'storage fails with a PdfError on a missing file',
    run: async ({ fileStorage, pdfEngine }) => [
      await reasonOf(fileStorage.describe('work/none')),
      await reasonOf(fileStorage.move('work/none', 'work/other')),
      await reasonOf(fileStorage.list('nowhere')),
      await reasonOf(pdfEngine.inspect({ path: 'work/none' })),
    ],
    expected: Array(4).fill('storage-failed'),
  },
  {
    name: 'storage tells files apart by any one byte',
    async run(context) {
      const size = 1_200_003;
      const original = await store(context, 'work/original', filler(size));
      const verdicts = [];
      for (const position of [-1, 0, 524_288, size - 1]) {
        const other = filler(size).map((byte, index) => (index === position ? byte ^ 1 : byte));
        const path = await store(context, `work/other${position}`, other);
        verdicts.push(await context.fileStorage.haveSameBytes(original, path, neverAborted()));
      }
      return verdicts;
    },
    expected: [true, false, false, false],
  },
  {
    name: 'exclusive work never overlaps, and goes on after a failure',
    async run({ instances }) {
      const log: string[] = [];
      const first = instances.runExclusively(async () => {
        await new Promise((resolve) => setTimeout(resolve, 5));
        log.push('first');
        throw new Error('failed');
      });
      await Promise.allSettled([first, instances.runExclusively(async () => log.push('second'))]);
      return log;
    },
    expected: ['first', 'second'],
  },
];

const pickerCases: PlatformCase[] = [
  {
    name: 'picked files keep their order, names and sizes',
    async run(context) {
      const sizes = { 'Отчёт 1.pdf': 3, '100% #1.pdf': 0, 'a%20b.pdf': 4 * 1024 * 1024 };
      context.answerPicker(Object.entries(sizes).map(([name, size]) => ({ name, bytes: filler(size) })));
      const files = (await context.picker.chooseFiles(true)) ?? [];
      return Promise.all(files.map((file, index) => copy(file, `work/${index}`)));
    },
    expected: [
      { name: 'Отчёт 1.pdf', size: 3 },
      { name: '100% #1.pdf', size: 0 },
      { name: 'a%20b.pdf', size: 4 * 1024 * 1024 },
    ],
  },
  {
    name: 'a cancelled copy leaves nothing, and can be made again',
    async run(context) {
      const file = await pickOne(context, filler(1000));
      const controller = new AbortController();
      controller.abort();
      const reason = await reasonOf(file.copyTo('work/a', { signal: controller.signal, onBytes: () => undefined }));
      return [reason, await context.fileStorage.list('work'), (await copy(file, 'work/a')).size];
    },
    expected: ['cancelled', [], 1000],
  },
  {
    name: 'a cancelled picker gives null',
    async run({ picker, answerPicker }) {
      answerPicker('cancel');
      const files = await picker.chooseFiles(true);
      answerPicker('cancel');
      return [files, await picker.chooseFolder()];
    },
    expected: [null, null],
  },
  {
    name: 'a double tap opens one picker',
    async run({ picker, answerPicker, pickersOpened }) {
      answerPicker([{ name: 'a.pdf', bytes: filler(1) }]);
      const [first, second] = await Promise.all([picker.chooseFiles(true), picker.chooseFiles(true)]);
      return [first?.length, second, pickersOpened()];
    },
    expected: [1, null, 1],
  },
  {
    name: 'the next pick works after a picker that rejects or never answers',
    async run(context) {
      context.answerPicker('reject');
      const rejected = await context.picker.chooseFiles(true).catch(() => 'rejected');
      context.answerPicker('never');
      void context.picker.chooseFiles(true);
      context.skipTime(5000);
      return [rejected, await copy(await pickOne(context, filler(7), 'Next.pdf'), 'work/a')];
    },
    expected: ['rejected', { name: 'Next.pdf', size: 7 }],
  },
  {
    name: 'a folder gives the PDFs of all its subfolders',
    async run({ picker, answerPicker }) {
      const pdf = text('%PDF-1.7');
      const others = { 'notes.txt': text('notes'), README: text('read me'), '._a.pdf': text('junk') };
      answerPicker({ folder: { 'a.pdf': pdf, 'May/B #2.PDF': pdf, 'May/deep/scan': pdf, ...others } });
      const found = await picker.chooseFolder();
      const files = found?.files.map(({ folder, name, size }) => `${folder}|${name}|${size}`).sort();
      return { name: found?.name, files, copied: found && (await copy(found.files[0], 'work/a')).size };
    },
    expected: { name: 'Scans', files: ['May/deep|scan|8', 'May|B #2.PDF|8', '|a.pdf|8'], copied: 8 },
  },
  {
    name: 'a file handed over by another app arrives under its name',
    async run({ watchArrivals, handOver }) {
      const [file] = await new Promise<IncomingFile[]>((onFiles) => {
        watchArrivals({ onFiles });
        handOver({ name: 'Lease 100% #2.pdf', bytes: filler(9) });
      });
      return copy(file, 'work/a');
    },
    expected: { name: 'Lease 100% #2.pdf', size: 9 },
  },
  {
    name: 'sharing hands over the bytes under the given name',
    async run(context) {
      const outcome = await context.shareStoredFile(await store(context, 'work/a', text('abc')), 'Отчёт [v2] 100% #1');
      const { name, bytes } = await context.lastShared();
      return [outcome, name, hex(bytes)];
    },
    expected: ['handed-over', 'Отчёт [v2] 100% #1.pdf', '616263'],
  },
];

const engineCases: PlatformCase[] = [
  {
    name: 'the cipher matches the published test vectors',
    async run({ cipher }) {
      const iv = fromHex('000102030405060708090a0b0c0d0e0f');
      // A view into a larger buffer, at an odd offset.
      const block = fromHex('ff6bc1bee22e409f96e93d7e117393172aff').subarray(1, 17);
      const keys = [
        '2b7e151628aed2a6abf7158809cf4f3c',
        '603deb1015ca71be2b73aef0857d77811f352c073b6108d72d9810a30914dff4',
      ];
      const encrypted = keys.map((key) => cipher.encryptCbc(fromHex(key), iv, block));
      return {
        encrypted: encrypted.map(hex),
        decrypted: hex(cipher.decryptCbc(fromHex(keys[1]), iv, encrypted[1])),
        digests: (['md5', 'sha256', 'sha384', 'sha512'] as const).map((name) =>
          hex(cipher.digest(name, text('abc'))).slice(0, 16),
        ),
        isRandom: hex(cipher.randomBytes(16)) !== hex(cipher.randomBytes(16)),
      };
    },
    expected: {
      encrypted: ['7649abac8119b246cee98e9b12e9197d', 'f58c4c04d6e5f1ba779eabfb5f7bfbd6'],
      decrypted: '6bc1bee22e409f96e93d7e117393172a',
      digests: ['900150983cd24fb0', 'ba7816bf8f01cfea', 'cb00753f45a35e8b', 'ddaf35a193617aba'],
      isRandom: true,
    },
  },
  {
    name: 'the engine writes text, merges, locks and unlocks, while the same file is being checked',
    async run(context) {
      const { pdfEngine } = context;
      const source = { path: await store(context, 'work/three', await context.sample('three-pages.pdf')) };
      const note = await pdfEngine.createText({ title: '', body: 'Привет', pageSize: 'A4', fontSize: 12 }, 'work/note');
      const [merged] = await Promise.all([pdfEngine.merge([note, source], 'work/merged'), pdfEngine.inspect(source)]);
      const { path } = await pdfEngine.encrypt(merged, 'pässwört', 'work/locked');
      const unlocked = await pdfEngine.decrypt({ path, password: 'pässwört' }, 'work/unlocked');
      return [(await pdfEngine.inspect({ path })).needsPassword, await pdfEngine.inspect(unlocked)];
    },
    expected: [true, { pageCount: 4, isEncrypted: false, needsPassword: false }],
  },
  {
    name: "the engine's errors keep their code, reason and input",
    async run(context) {
      const plain = await store(context, 'work/plain', await context.sample('two-pages.pdf'));
      const locked = await store(context, 'work/locked', await context.sample('locked-aes256.pdf'));
      const error = await context.pdfEngine
        .merge([{ path: plain }, { path: locked, password: 'wrong' }], 'work/out')
        .catch(({ name, code, reason, inputIndex }) => ({ name, code, reason, inputIndex }));
      return [error, (await context.fileStorage.list('work')).sort()];
    },
    expected: [
      { name: 'PdfError', code: 'WRONG_PASSWORD', reason: 'password-wrong', inputIndex: 1 },
      ['locked', 'plain'],
    ],
  },
];

export const PLATFORM_CASES = [...storageCases, ...pickerCases, ...engineCases];

export async function runPlatformCase(name: string, context: Context): Promise<unknown> {
  await context.fileStorage.prepareFolder(context.scratchFolder);
  await context.fileStorage.prepareFolder('work');
  return PLATFORM_CASES.find((each) => each.name === name)?.run(context);
}
