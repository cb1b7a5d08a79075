import type { EngineHost, PagePart, PdfEngine, PdfInput, WrittenPdf } from './contract';
import { PdfError } from './errors';
import { Job } from './job';
import { PageAssembler, type Assembly } from './pages/pageAssembler';
import { readPageSource, type PageSource } from './pages/pageSource';
import type { OpenPdf } from './read/openPdf';
import { Encryptor } from './security/encryptor';
import { mayRemoveProtection } from './security/fileKey';
import type { TextComposer } from './text/textComposer';
import { copyWholeDocument } from './write/wholeCopy';

const indexesBelow = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

async function merge(job: Job, inputs: PdfInput[], path: string): Promise<WrittenPdf> {
  if (inputs.length === 0) throw new PdfError('no-pages');
  const blaming = (index: number) => (error: unknown) => {
    const isInputFault = error instanceof PdfError && error.code !== 'NO_SPACE' && error.code !== 'CANCELLED';
    throw isInputFault ? Object.assign(error, { inputIndex: index }) : error;
  };
  const sizes: number[] = [];
  for (const [index, input] of inputs.entries()) {
    sizes.push(await job.withSource(input.path, ({ size }) => size).catch(blaming(index)));
  }
  const totalSize = sizes.reduce((sum, size) => sum + size, 0);

  return job.write(path, async (writer) => {
    const assembler = new PageAssembler(writer, 'merge');
    let done = 0;
    job.pace.measure = () => done;
    for (const [index, input] of inputs.entries()) {
      await job
        .read(input, async (pdf, body) => {
          const source = await job.pace.drive(readPageSource(pdf, body));
          const share = sizes[index] / totalSize / source.slots.length;
          await job.pace.drive(assembler.add(source, indexesBelow(source.slots.length), () => (done += share)));
        })
        .catch(blaming(index));
    }
    await job.pace.drive(assembler.finish());
    return assembler.pages.length;
  });
}

async function writeParts(job: Job, source: PageSource, parts: PagePart[], assembly: Assembly): Promise<WrittenPdf[]> {
  if (parts.length === 0 || parts.some(({ pages }) => pages.length === 0)) throw new PdfError('no-pages');
  const total = parts.reduce((sum, { pages }) => sum + pages.length, 0);
  let done = 0;
  job.pace.measure = () => done / total;
  const outputs: WrittenPdf[] = [];
  for (const { path, pages } of parts) {
    const output = await job.write(path, async (writer) => {
      const assembler = new PageAssembler(writer, assembly);
      await job.pace.drive(
        assembler.add(
          source,
          pages.map((page) => page - 1),
          () => done++,
        ),
      );
      await job.pace.drive(assembler.finish());
      return pages.length;
    });
    outputs.push(output);
  }
  return outputs;
}

/** `prepare` may refuse the file, and returns the encryptor if the copy is to be locked. */
function copy(
  job: Job,
  input: PdfInput,
  path: string,
  prepare?: (pdf: OpenPdf) => Encryptor | undefined,
): Promise<WrittenPdf> {
  return job.read(input, (pdf, body) =>
    job.write(
      path,
      async (writer) => {
        job.pace.measure = () => writer.size / pdf.store.file.size;
        await job.pace.drive(copyWholeDocument(pdf, body, writer));
        return body.pageCount;
      },
      { version: pdf.version, encryptor: prepare?.(pdf) },
    ),
  );
}

export function createPdfEngine(host: EngineHost): PdfEngine {
  let composer: TextComposer | undefined;
  const loadComposer = async (): Promise<TextComposer> => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Font code takes longer to load than most jobs to run, and import() would split it from the offline bundle.
    const text = require('./text/textComposer') as typeof import('./text/textComposer');
    return (composer ??= new text.TextComposer(await host.loadFont()));
  };

  return {
    inspect: (input, options) =>
      Job.run(host, options, (job) =>
        job.peek(input, ({ body, protection, store }) => ({
          pageCount: body?.pageCount ?? null,
          isEncrypted: protection !== undefined,
          needsPassword: store.isSealed,
        })),
      ),

    merge: (inputs, path, options) => Job.run(host, options, (job) => merge(job, inputs, path)),

    pickPages: (input, parts, options) =>
      Job.run(host, options, (job) =>
        job.read(input, async (pdf, body) => {
          const wanted = parts.flatMap(({ pages }) => pages.map((page) => page - 1));
          return writeParts(job, await job.pace.drive(readPageSource(pdf, body, wanted)), parts, 'pick');
        }),
      ),

    deletePages: (input, pages, path, options) =>
      Job.run(host, options, (job) =>
        job.read(input, async (pdf, body) => {
          const source = await job.pace.drive(readPageSource(pdf, body));
          if (pages.some((page) => !source.slots[page - 1])) throw new PdfError('page-out-of-range');
          const unwanted = new Set(pages);
          const kept = source.slots.map((_, index) => index + 1).filter((page) => !unwanted.has(page));
          return (await writeParts(job, source, [{ path, pages: kept }], 'delete'))[0];
        }),
      ),

    findMissingCharacters: (text) => Job.run(host, undefined, async () => (await loadComposer()).findMissing(text)),

    createText: (draft, path, options) =>
      Job.run(host, options, async (job) => {
        const text = await loadComposer();
        return job.write(path, (writer) => text.compose(draft, writer, job.pace));
      }),

    encrypt: (input, newPassword, path, options) =>
      Job.run(host, options, (job) => copy(job, input, path, () => new Encryptor(newPassword, host.cipher))),

    decrypt: (input, path, options) =>
      Job.run(host, options, (job) =>
        copy(job, input, path, ({ protection }) => {
          if (!protection || mayRemoveProtection(protection, input.password, host.cipher)) return undefined;
          throw new PdfError('owner-password-needed');
        }),
      ),

    copyForViewing: (input, path, options) => Job.run(host, options, (job) => copy(job, input, path)),
  };
}
