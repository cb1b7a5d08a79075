import type { ByteSink, EngineHost, PdfInput, RunOptions, WrittenPdf } from './contract';
import { PdfError, type PdfErrorReason } from './errors';
import { Pace } from './pace';
import type { ReadableBytes } from './read/blockReader';
import { openPdf, type OpenPdf, type PdfBody } from './read/openPdf';
import type { Encryptor } from './security/encryptor';
import { PdfWriter } from './write/pdfWriter';

function asPdfError(error: unknown, reason: PdfErrorReason): PdfError {
  return error instanceof PdfError ? error : Object.assign(new PdfError(reason), { cause: error });
}

function storageFailed(error: unknown): never {
  throw asPdfError(error, 'storage-failed');
}

function guarded<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    return storageFailed(error);
  }
}

/** The files of one engine call: all are closed when it ends, and its outputs are removed if it fails. */
export class Job {
  readonly pace: Pace;
  private readonly outputs: string[] = [];

  private constructor(
    private readonly host: EngineHost,
    options: RunOptions | undefined,
  ) {
    this.pace = new Pace(() => host.pause(), options);
  }

  static async run<Result>(
    host: EngineHost,
    options: RunOptions | undefined,
    work: (job: Job) => Promise<Result>,
  ): Promise<Result> {
    const job = new Job(host, options);
    try {
      job.pace.stopIfCancelled();
      const result = await work(job);
      job.pace.stopIfCancelled();
      job.pace.report(1);
      return result;
    } catch (error) {
      // The first failure is the one to report.
      for (const path of job.outputs) await host.files.remove(path).catch(() => undefined);
      throw asPdfError(error, 'damaged');
    }
  }

  async withSource<Result>(path: string, visit: (source: ReadableBytes) => Promise<Result> | Result): Promise<Result> {
    if (this.pace.isDue()) await this.pace.rest();
    const source = await this.host.files.openSource(path).catch(storageFailed);
    try {
      return await visit({ size: source.size, read: (at, length) => guarded(() => source.read(at, length)) });
    } finally {
      guarded(() => source.close());
    }
  }

  /** The file may still be sealed by its password. */
  peek<Result>(input: PdfInput, visit: (pdf: OpenPdf) => Promise<Result> | Result): Promise<Result> {
    return this.withSource(input.path, async (source) =>
      visit(await this.pace.drive(openPdf(source, input.password, this.host.cipher))),
    );
  }

  read<Result>(input: PdfInput, visit: (pdf: OpenPdf, body: PdfBody) => Promise<Result>): Promise<Result> {
    return this.peek(input, (pdf) => {
      if (pdf.store.isSealed || !pdf.body) throw new PdfError('password-missing');
      return visit(pdf, pdf.body);
    });
  }

  /** `fill` finishes the writer and returns the page count. */
  async write(
    path: string,
    fill: (writer: PdfWriter) => Promise<number>,
    { version = 1.7, encryptor }: { version?: number; encryptor?: Encryptor | undefined } = {},
  ): Promise<WrittenPdf> {
    this.outputs.push(path);
    const sink = await this.host.files.openSink(path).catch(storageFailed);
    const guardedSink: Pick<ByteSink, 'write'> = { write: (bytes) => guarded(() => sink.write(bytes)) };
    try {
      const writer = new PdfWriter(guardedSink, { version, encryptor, fileId: this.host.cipher.randomBytes(16) });
      return { path, pageCount: await fill(writer), sizeBytes: writer.size };
    } finally {
      guarded(() => sink.close());
    }
  }
}
