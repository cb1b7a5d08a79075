import { PdfError } from '../errors';
import { MAX_DECODED_BYTES, MAX_OBJECT_NUMBER } from '../limits';
import type { Decryptor } from '../security/decryptor';
import { joinAll } from '../syntax/bytes';
import { chunksOf, type Chunks } from '../syntax/chunks';
import { N } from '../syntax/names';
import { Dict, FileStream, Ref } from '../syntax/objects';
import type { PDFObject } from '../syntax/pdfLib';
import type { BlockReader } from './blockReader';
import { asFileObject, measureStream, readObjectHeader, readValue } from './fileObjects';
import { decodeFilters, type Decoded, type Watcher } from './filters';
import { ObjectStream } from './objectStream';
import { Resolver } from './resolver';
import type { FileScan } from './scan';
import type { Location, ObjectTable } from './xref';

const CACHED_OBJECTS = 1024;
const CACHED_CONTAINER_BYTES = 24 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;

/** Thrown for an object that cannot be read until the password is known. */
export class HiddenByPassword extends Error {}

/** The objects of one file, parsed and decrypted when asked for. */
export class ObjectStore extends Resolver {
  decryptor: Decryptor | undefined;
  /** Encrypted, and no password has opened it. */
  isSealed = false;
  /** Set once the table has been rebuilt. */
  scan: FileScan | undefined;
  /** Called when the table proves wrong. It either throws or rebuilds. */
  onWrongTable = (): void => {
    throw new PdfError('damaged');
  };

  private recent = new Map<number, PDFObject>();
  private older = new Map<number, PDFObject>();
  private readonly containers = new Map<number, ObjectStream>();
  private containerBytes = 0;
  private readonly containersOpening = new Set<number>();

  constructor(
    readonly file: BlockReader,
    public table: ObjectTable,
  ) {
    super();
  }

  override get(number: number): PDFObject | undefined {
    const recent = this.recent.get(number);
    if (recent) return recent;
    const value = this.older.get(number) ?? this.load(number);
    if (!value) return undefined;
    if (this.recent.size >= CACHED_OBJECTS) [this.older, this.recent] = [this.recent, new Map()];
    this.recent.set(number, value);
    return value;
  }

  /** Forgets what was parsed, for when the key or the table changes. */
  forget(): void {
    this.recent.clear();
    this.older.clear();
  }

  /** Replaces the table with what a scan found. `indexContainers` completes it, once the key is known. */
  adopt(scan: FileScan): Map<number, Location> {
    const locations = new Map<number, Location>();
    let size = 0;
    scan.offsets.forEach((offset, number) => {
      locations.set(number, { kind: 'plain', offset });
      size = Math.max(size, number + 1);
    });
    this.scan = scan;
    this.table = { trailer: scan.trailer, size, isSingleSave: false, locate: (number) => locations.get(number) };
    this.containers.clear();
    this.containerBytes = 0;
    this.forget();
    return locations;
  }

  *indexContainers(scan: FileScan, locations: Map<number, Location>): Generator<void, void> {
    for (const container of scan.containers) {
      const containerOffset = scan.offsets.get(container) ?? 0;
      this.container(container)?.numbers.forEach((number, index) => {
        if (number > MAX_OBJECT_NUMBER) throw new PdfError('too-many-objects');
        if ((scan.offsets.get(number) ?? -1) >= containerOffset) return;
        locations.set(number, { kind: 'packed', container, index });
        this.table.size = Math.max(this.table.size, number + 1);
      });
      yield;
    }
    this.forget();
  }

  /** The data of a stream, decrypted but not decoded. */
  chunks(stream: FileStream): Chunks {
    const length = measureStream(this.file, stream.start, this.number(stream.dict.get(N.Length)));
    if (length === undefined) throw new PdfError('cut-short');
    const read = (start: number, end: number): Uint8Array => {
      const bytes = this.file.read(stream.start + start, end - start);
      if (bytes.length < end - start) throw new PdfError('storage-failed');
      return bytes;
    };
    return this.decryptor?.stream(stream, this, read, length, CHUNK_BYTES) ?? chunksOf(length, CHUNK_BYTES, read);
  }

  decode(stream: FileStream, watcher?: Watcher): Decoded {
    const chunks = this.chunks(stream);
    if (chunks.length > MAX_DECODED_BYTES) throw new PdfError('stream-too-large');
    const parts: Uint8Array[] = [];
    for (let part = chunks.next(); part; part = chunks.next()) parts.push(part);
    return decodeFilters(joinAll(parts), stream.dict, this, watcher);
  }

  private load(number: number): PDFObject | undefined {
    const location = this.table.locate(number);
    if (!location || location.kind === 'free') return undefined;
    const value =
      location.kind === 'plain'
        ? this.loadPlain(number, location.offset)
        : this.container(location.container)?.parse(number, location.index);
    if (value || this.scan) return value;
    this.onWrongTable();
    return this.load(number);
  }

  private loadPlain(number: number, offset: number): PDFObject | undefined {
    const header = readObjectHeader(this.file, offset);
    if (header?.number !== number) return undefined;
    const parsed = readValue(this.file, header.end, this.decryptor?.strings(number, header.generation));
    if (!parsed) return undefined;
    const { value } = parsed;
    if (this.decryptor && value instanceof Dict && value.has(N.ByteRange)) {
      // The bytes of a signature are the one string that is never encrypted.
      const plain = this.dict(readValue(this.file, header.end)?.value);
      return value.with({ Contents: plain?.get(N.Contents) });
    }
    return asFileObject(parsed, header);
  }

  private container(number: number): ObjectStream | undefined {
    const known = this.containers.get(number);
    if (known) return known;
    if (this.isSealed) throw new HiddenByPassword();
    // A container's own /Length may be stored, wrongly, inside it.
    if (this.containersOpening.has(number) || this.containersOpening.size > 8) return undefined;
    this.containersOpening.add(number);
    try {
      const stream = this.stream(new Ref(number));
      return stream && this.keep(number, stream);
    } finally {
      this.containersOpening.delete(number);
    }
  }

  private keep(number: number, stream: FileStream): ObjectStream {
    const [first, count] = [N.First, N.N].map((key) => this.number(stream.dict.get(key)) ?? 0);
    const container = new ObjectStream(this.decode(stream).bytes, first, count);
    this.containerBytes += container.bytes.length;
    for (const [oldest, { bytes }] of this.containers) {
      if (this.containerBytes <= CACHED_CONTAINER_BYTES || this.containers.size < 3) break;
      this.containers.delete(oldest);
      this.containerBytes -= bytes.length;
    }
    this.containers.set(number, container);
    return container;
  }
}
