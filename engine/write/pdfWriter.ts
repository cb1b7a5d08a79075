import type { ByteSink } from '../contract';
import { PdfError } from '../errors';
import { MAX_OBJECT_NUMBER } from '../limits';
import { runAtOnce } from '../pace';
import type { Encryptor } from '../security/encryptor';
import { fromBinary } from '../syntax/bytes';
import { chunksOf, wholeChunk, type Chunks } from '../syntax/chunks';
import { print, type StringSealer } from '../syntax/printer';

const BUFFER_BYTES = 64 * 1024;
const OBJECTS_PER_CONTAINER = 200;
const CONTAINER_BYTES = 64 * 1024;
const XREF_ROWS_PER_CHUNK = 4096;
const PLAIN = -1;

export interface WriterSetup {
  version: number;
  fileId: Uint8Array;
  encryptor?: Encryptor | undefined;
}

/**
 * Sends objects to a sink as they come. All but streams go into object streams, which shortens the file and
 * encrypts hundreds of strings in one call. They are not compressed, which would double the time of a job.
 */
export class PdfWriter {
  /** Bytes written so far. */
  size = 0;
  /** For strings that stand outside an object stream. */
  readonly seal: StringSealer | undefined;

  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private buffered = 0;
  /** By object number: its offset or its container, and PLAIN or its index there. Zeros mark a free number. */
  private readonly places = [0];
  private readonly indexes = [0];
  private pack = { number: 0, count: 0, header: '', body: '' };

  constructor(
    private readonly sink: Pick<ByteSink, 'write'>,
    private readonly setup: WriterSetup,
  ) {
    this.seal = setup.encryptor?.string;
    this.text(`%PDF-${setup.version >= 2 ? '2.0' : '1.7'}\n%\xe2\xe3\xcf\xd3\n`);
  }

  reserve(): number {
    if (this.places.length > MAX_OBJECT_NUMBER) throw new PdfError('too-many-objects');
    this.indexes.push(0);
    return this.places.push(0) - 1;
  }

  add(number: number, syntax: string): void {
    const { pack } = this;
    pack.number ||= this.reserve();
    this.placeInContainer(number, pack.number, pack.count++);
    pack.header += `${number} ${pack.body.length} `;
    pack.body += syntax + '\n';
    if (pack.count >= OBJECTS_PER_CONTAINER || pack.body.length >= CONTAINER_BYTES) this.flushPack();
  }

  addNew(syntax: string): number {
    const number = this.reserve();
    this.add(number, syntax);
    return number;
  }

  /** Outside any object stream, so its strings must be sealed already. */
  addPlain(number: number, syntax: string): void {
    this.begin(number, `${syntax}\nendobj\n`);
  }

  placeInContainer(number: number, container: number, index: number): void {
    this.places[number] = container;
    this.indexes[number] = index;
  }

  /** `dict` has no /Length. */
  *addStream(number: number, dict: string, plain: Chunks): Generator<void, void> {
    yield* this.stream(number, dict, this.setup.encryptor?.stream(plain) ?? plain);
  }

  *finish(root: number, info: number | undefined): Generator<void, void> {
    this.flushPack();
    const { encryptor, fileId } = this.setup;
    const id = `<${Array.from(fileId, (byte) => byte.toString(16).padStart(2, '0')).join('')}>`;
    let trailer = `/Root ${root} 0 R/ID[${id}${id}]${info ? `/Info ${info} 0 R` : ''}`;
    if (encryptor) {
      const number = this.reserve();
      this.addPlain(number, print(encryptor.dict));
      trailer += `/Encrypt ${number} 0 R`;
    }

    const number = this.reserve();
    const start = this.size;
    const count = this.places.length;
    const placeWidth = Math.ceil(Math.max(start, count).toString(2).length / 8);
    const width = placeWidth + 3;
    const rows = chunksOf(count * width, XREF_ROWS_PER_CHUNK * width, (from, to) =>
      this.xrefRows(from / width, to / width, placeWidth),
    );
    yield* this.stream(number, `<</Type/XRef/Size ${count}/W[1 ${placeWidth} 2]${trailer}>>`, rows);
    this.text(`startxref\n${start}\n%%EOF\n`);
    this.flushBuffer();
  }

  private xrefRows(first: number, end: number, placeWidth: number): Uint8Array {
    const rows = new Uint8Array((end - first) * (placeWidth + 3));
    for (let number = first, at = 0; number < end; number++, at += placeWidth + 3) {
      let place = this.places[number];
      const index = number === 0 ? 0xffff : this.indexes[number];
      rows[at] = place === 0 ? 0 : index === PLAIN ? 1 : 2;
      for (let byte = placeWidth; place > 0; byte--) {
        rows[at + byte] = place % 256;
        place = (place - rows[at + byte]) / 256;
      }
      if (index <= 0) continue;
      rows[at + placeWidth + 1] = index >> 8;
      rows[at + placeWidth + 2] = index;
    }
    return rows;
  }

  private *stream(number: number, dict: string, data: Chunks): Generator<void, void> {
    this.begin(number, `${dict.slice(0, -2)}/Length ${data.length}>>\nstream\n`);
    for (let chunk = data.next(); chunk; chunk = data.next()) {
      this.bytes(chunk);
      if (chunk.length > 4096) yield;
    }
    this.bytes(END_OF_STREAM);
  }

  private flushPack(): void {
    const { number, count, header, body } = this.pack;
    if (count === 0) return;
    this.pack = { number: 0, count: 0, header: '', body: '' };
    const bytes = fromBinary(header + body);
    const dict = `<</Type/ObjStm/N ${count}/First ${header.length}>>`;
    runAtOnce(this.addStream(number, dict, wholeChunk(bytes)));
  }

  private begin(number: number, syntax: string): void {
    this.placeInContainer(number, this.size, PLAIN);
    this.text(`${number} 0 obj\n${syntax}`);
  }

  private text(binary: string): void {
    this.bytes(fromBinary(binary));
  }

  private bytes(bytes: Uint8Array): void {
    this.size += bytes.length;
    if (this.buffered + bytes.length > BUFFER_BYTES) this.flushBuffer();
    if (bytes.length > BUFFER_BYTES) return this.sink.write(bytes);
    this.buffer.set(bytes, this.buffered);
    this.buffered += bytes.length;
  }

  private flushBuffer(): void {
    if (this.buffered > 0) this.sink.write(this.buffer.subarray(0, this.buffered));
    this.buffered = 0;
  }
}

const END_OF_STREAM = fromBinary('\nendstream\nendobj\n');
